import {
  characterCount,
  CORE_SYMPTOMS,
  type Entry,
  type EntryDraft,
  EXTRA_SYMPTOMS,
  LIMITS,
  needsNewDate,
  withTags,
} from "@allergy-diary/domain";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Button } from "~/components/ui/button";
import { Field, FieldError } from "~/components/ui/field";
import { Section } from "~/components/ui/section";
import { Sheet, SLIDE } from "~/components/ui/sheet";
import { dismissToast } from "~/components/ui/toast";
import { useProfile } from "~/hooks/use-profile";
import { useTextScale } from "~/lib/text-scale";
import { ImpactPicker } from "./impact-picker";
import { MedicinePicker, useMedicineRows } from "./medicine-picker";
import { NewTagField } from "./new-tag-field";
import { SeverityPicker } from "./severity-picker";
import { SymptomGrid } from "./symptom-grid";
import { TagPicker } from "./tag-picker";
import { TimeField } from "./time-field";
import { useSpareRows } from "./use-chip-layout";
import { useEntryForm } from "./use-entry-form";

export interface EntryFormProps {
  initial: EntryDraft;
  /** The entry being edited. */
  original?: Entry;
  /** What "Same as last time" repeats. */
  lastEntry?: Entry;
  /** The ids of the tags on offer, in order. */
  offeredTags: string[];
}

const ONE_LINE_OF_NOTE = /^.{0,32}$/;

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

/** What these toasts offer would change an entry behind the form's back. They go once the sheet has slid in. */
function dismissOffers() {
  const timer = setTimeout(() => ["logging", "answer"].forEach(dismissToast), SLIDE.duration);
  return () => clearTimeout(timer);
}

export function EntryForm({ initial, original, lastEntry, offeredTags }: EntryFormProps) {
  const { t } = useTranslation(["log", "common"]);
  const { extraSymptoms } = useProfile();
  // Two buttons no longer fit side by side, and the footer must stay one line high above the keyboard.
  const isTextLarge = useTextScale() > 1.4;
  const form = useEntryForm(initial, original);
  const { draft, change, problems, undoRepeat } = form;
  useEffect(dismissOffers, []);

  const extras = EXTRA_SYMPTOMS.filter((symptom) => extraSymptoms || symptom in initial.symptoms);
  const symptoms = [...CORE_SYMPTOMS, ...extras];
  const spareRows = useSpareRows(Number(extras.length > 0) + Number(initial.loggedAt !== null));
  const medicineRows = Math.min(useMedicineRows(), spareRows - 1, 3);

  const [isMending] = useState(() => original !== undefined && needsNewDate(original, new Date()));
  const [timeChanges, setTimeChanges] = useState(0);
  const hasLowProblem = Boolean(problems.time ?? problems.note);
  const scroller = useScrollToEnd(
    (isMending || timeChanges > 0 || hasLowProblem) &&
      [timeChanges, hasLowProblem && form.refusals, problems.time, problems.note].join(),
  );

  const secondAction = original ? (
    <Button fill look="danger" label={t("common:actions.delete")} onPress={form.remove} />
  ) : (
    lastEntry && (
      <Button
        fill
        look="secondary"
        label={t(undoRepeat ? "common:actions.undo" : "repeat")}
        onPress={undoRepeat ?? (() => form.repeat(lastEntry, symptoms))}
      />
    )
  );

  return (
    <Sheet
      full
      dense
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
      {isTextLarge && <View className="flex-row">{secondAction}</View>}
      <SymptomGrid symptoms={symptoms} ratings={draft.symptoms} onChange={(ratings) => change({ symptoms: ratings })} />
      <ImpactPicker affected={draft.impact} onChange={(impact) => change({ impact })} />
      <TagPicker
        offered={offeredTags}
        nameOf={form.tagName}
        rows={Math.min(2, spareRows - medicineRows)}
        selected={draft.triggerTags}
        onChange={(ticked) => change(withTags(initial, ticked))}
        onAdd={() => form.typeTag("")}
        adding={
          form.typedTag !== null && (
            <NewTagField label={form.typedTag} onChange={form.typeTag} onDone={form.addTypedTag} />
          )
        }
      />
      <MedicinePicker taken={draft} rows={medicineRows} onChange={change} />
      <TimeField
        loggedAt={draft.loggedAt}
        initial={initial.loggedAt}
        onChange={(loggedAt) => {
          change({ loggedAt });
          setTimeChanges(timeChanges + 1);
        }}
        notice={isMending && t("time.mend")}
        error={problems.time && t(`time.${problems.time}`)}
      />
      <Field
        hideLabel
        multiline
        numberOfLines={ONE_LINE_OF_NOTE.test(draft.note) ? 1 : 4}
        label={t("note.label")}
        placeholder={t("note.label")}
        value={draft.note}
        onChangeText={(note) => change({ note })}
        error={
          problems.note && t("note.tooLong", { length: characterCount(draft.note.trim()), limit: LIMITS.noteLength })
        }
      />
    </Sheet>
  );
}
