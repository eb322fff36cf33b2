import {
  characterCount,
  CORE_SYMPTOMS,
  dayOf,
  type Entry,
  type EntryDraft,
  EXTRA_SYMPTOMS,
  LIMITS,
  needsNewDate,
  withTags,
} from "@allergy-diary/domain";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Button } from "~/components/ui/button";
import { FieldError } from "~/components/ui/field";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { useToday } from "~/hooks/use-clock";
import { useIsOpening } from "~/hooks/use-is-opening";
import { useProfile } from "~/hooks/use-profile";
import { useTextScale } from "~/lib/text-scale";
import type { Choice } from "./choice-rows";
import { ImpactPicker } from "./impact-picker";
import { AllMedicines, MedicinePicker, useMedicineChoice } from "./medicine-picker";
import { NoteField } from "./note-field";
import { SeverityPicker } from "./severity-picker";
import { SymptomPicker, useSymptomRows } from "./symptom-picker";
import { AllTags, TagPicker } from "./tag-picker";
import { TimeChip, TimePicker } from "./time-picker";
import { useListRows } from "./use-chip-layout";
import { useEntryForm } from "./use-entry-form";

export interface EntryFormProps {
  initial: EntryDraft;
  /** The entry being edited. */
  original?: Entry;
  /** What "Same as last time" repeats. */
  lastEntry?: Entry;
  /** The ids of the tags on offer, in order. */
  offeredTags: string[];
  medicineUses: Record<string, number>;
}

/** The time and the note stand last, out of sight on a small phone. Each new reason scrolls to them. */
function useScrollToEnd(reason: string | false) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (!reason) return;
    const frame = requestAnimationFrame(() => scroller.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [reason]);
  return scroller;
}

export function EntryForm({ initial, original, lastEntry, offeredTags, medicineUses }: EntryFormProps) {
  const { t } = useTranslation(["log", "common"]);
  const { extraSymptoms } = useProfile();
  const today = useToday();
  // Two buttons no longer fit side by side, and the footer must stay one line high above the keyboard.
  const isTextLarge = useTextScale() > 1.4;
  const form = useEntryForm(initial, original);
  const { draft, change, problems, undoRepeat } = form;

  // The sheet slides in top first, so its lower half can be drawn a frame later.
  const isOpening = useIsOpening();
  const [over, setOver] = useState<"tags" | "medicines" | "time">();
  const open = (list?: typeof over) => () => {
    Keyboard.dismiss();
    setOver(list);
  };

  const day = draft.loggedAt ? dayOf(draft.loggedAt) : today;
  const symptoms = [...CORE_SYMPTOMS, ...EXTRA_SYMPTOMS.filter((extra) => extraSymptoms || extra in initial.symptoms)];
  const medicines = useMedicineChoice(draft, day, medicineUses, change);
  const tags: Choice = {
    offered: offeredTags,
    selected: draft.triggerTags,
    nameOf: form.tagName,
    onChange: (ticked) => change(withTags(initial, ticked)),
  };
  const rows = useListRows(useSymptomRows(symptoms), medicines.labels);

  const [isMending] = useState(() => original !== undefined && needsNewDate(original, new Date()));
  const timeError = problems.time && t(`time.${problems.time}`);
  const noteError =
    problems.note && t("note.tooLong", { length: characterCount(draft.note.trim()), limit: LIMITS.noteLength });
  const scroller = useScrollToEnd(
    !isOpening && Boolean(isMending || timeError || noteError) && [form.refusals, problems.time, problems.note].join(),
  );

  const secondAction = original ? (
    <Button fill look="danger" label={t("common:actions.delete")} onPress={form.remove} />
  ) : (
    lastEntry && (
      <Button
        fill
        writes={false}
        look="secondary"
        label={t(undoRepeat ? "common:actions.undo" : "repeat")}
        onPress={undoRepeat ?? (() => form.repeat(lastEntry, symptoms, day))}
      />
    )
  );

  return (
    <>
      <Sheet
        full
        dense
        isCovered={over !== undefined}
        scrollRef={scroller}
        title={t(original ? "editTitle" : "title")}
        pinned={
          <Section
            dense
            label={t("severity.label")}
            aside={<FieldError message={problems.severity && t("severity.missing")} />}
          >
            <View className="pt-0.5">
              <SeverityPicker
                label={t("severity.label")}
                value={draft.severity}
                onPick={(severity) => change({ severity })}
              />
            </View>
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
        <View className={rows.isRoomy ? "gap-3.5 pt-2" : "gap-1.5"}>
          {isTextLarge && <View className="flex-row">{secondAction}</View>}
          <SymptomPicker offered={symptoms} felt={draft} onChange={change} />
          {!isOpening && (
            <>
              <ImpactPicker affected={draft.impact} onChange={(impact) => change({ impact })} />
              <TagPicker choice={tags} rows={rows.tags} onMore={open("tags")} />
              <MedicinePicker medicines={medicines} rows={rows.medicines} onMore={open("medicines")} />
              <View className="flex-row flex-wrap items-start gap-x-1.5">
                <TimeChip loggedAt={draft.loggedAt} onPress={open("time")} />
                <NoteField note={draft.note} isRefused={Boolean(noteError)} onChange={(note) => change({ note })} />
              </View>
            </>
          )}
        </View>
        {isMending && !timeError && <Text variant="detail">{t("time.mend")}</Text>}
        <FieldError message={over !== "time" && timeError} />
        <FieldError message={noteError} />
      </Sheet>
      {over === "tags" && <AllTags choice={tags} onAdd={form.addTag} onClose={open()} />}
      {over === "medicines" && <AllMedicines medicines={medicines} onClose={open()} />}
      {over === "time" && (
        <TimePicker
          loggedAt={draft.loggedAt}
          initial={initial.loggedAt}
          error={timeError}
          onChange={(loggedAt) => change({ loggedAt })}
          onClose={open()}
        />
      )}
    </>
  );
}
