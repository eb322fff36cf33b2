import { characterCount, type Entry, LIMITS } from "@allergy-diary/domain";
import Pill from "lucide-react-native/icons/pill";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Field, FieldError } from "~/components/ui/field";
import { SwitchRow } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { useTags } from "~/hooks/use-tags";
import { useTextScale } from "~/lib/text-scale";
import { NewTagField } from "./new-tag-field";
import { SeverityPicker } from "./severity-picker";
import { SymptomGrid } from "./symptom-grid";
import { TagPicker } from "./tag-picker";
import { TimeField } from "./time-field";
import { useEntryForm } from "./use-entry-form";

interface EntryFormProps {
  original?: Entry;
  lastEntry: Entry | null;
  tagOrder: string[];
}

export function EntryForm({ original, lastEntry, tagOrder }: EntryFormProps) {
  const { t } = useTranslation(["log", "common"]);
  const { byId } = useTags();
  // Two buttons no longer fit side by side, and the footer must stay one line high above the keyboard.
  const isTextLarge = useTextScale() > 1.4;
  const form = useEntryForm(original);
  const { draft, change, problems } = form;

  function repeat({ severity, symptoms, triggerTags, medication }: Entry) {
    change({ severity, symptoms, medication, triggerTags: triggerTags.filter((id) => !byId.get(id)?.removed) });
  }

  const secondAction = original ? (
    <Button fill look="danger" label={t("common:actions.delete")} onPress={form.remove} />
  ) : (
    lastEntry && <Button fill look="secondary" label={t("repeat")} onPress={() => repeat(lastEntry)} />
  );

  return (
    <Sheet
      full
      title={t(original ? "editTitle" : "title")}
      pinned={
        <Section
          label={t("severity.label")}
          aside={<FieldError message={problems.severity && t("severity.missing")} />}
        >
          <SeverityPicker
            label={t("severity.label")}
            value={draft.severity}
            onPick={(severity) => change({ severity })}
          />
        </Section>
      }
      footer={
        <>
          <FieldError message={form.writeFailed ? t("common:writeFailed") : form.isBlocked && t("blocked")} />
          <View className="flex-row gap-2">
            {!isTextLarge && secondAction}
            <Button fill label={t("common:actions.save")} onPress={form.save} />
          </View>
        </>
      }
    >
      {isTextLarge && <View className="flex-row">{secondAction}</View>}
      <SymptomGrid ratings={draft.symptoms} onChange={(symptoms) => change({ symptoms })} />
      <TagPicker
        order={tagOrder}
        selected={draft.triggerTags}
        onChange={(triggerTags) => change({ triggerTags })}
        onAdd={() => form.setNewTagLabel("")}
        adding={
          form.newTagLabel !== null && (
            <NewTagField label={form.newTagLabel} onChange={form.setNewTagLabel} onDone={form.addNewTag} />
          )
        }
      />
      <TimeField
        loggedAt={draft.loggedAt}
        onChange={(loggedAt) => change({ loggedAt })}
        error={problems.time && t(`time.${problems.time}`)}
      />
      <View className="gap-1">
        <SwitchRow
          bare
          icon={Pill}
          title={t("medication")}
          value={draft.medication === true}
          onChange={(medication) => change({ medication })}
        />
        <Field
          hideLabel
          multiline
          label={t("note.label")}
          placeholder={t("note.label")}
          value={draft.note}
          onChangeText={(note) => change({ note })}
          error={
            problems.note && t("note.tooLong", { length: characterCount(draft.note.trim()), limit: LIMITS.noteLength })
          }
        />
      </View>
    </Sheet>
  );
}
