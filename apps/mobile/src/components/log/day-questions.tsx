import { changeEntries } from "@allergy-diary/data";
import { type Day, type Entry, type EntryChange, type Question, usualChanges } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "~/components/ui/chip";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { openRecord } from "~/lib/navigation";
import { QuestionRow } from "./question-row";
import { changesFor, useQuestions } from "./use-questions";

/** A logged day's questions with their answers, to give, change or take back. */
export function DayQuestions({ day, entries }: { day: Day; entries: Entry[] }) {
  const { t } = useTranslation(["log", "treatments"]);
  const db = useDatabase();
  const words = useQuestions();

  // A double tap would give an answer and take it back.
  const chip = (label: string, selected: boolean, changes: () => EntryChange[], key = label) => (
    <Chip
      key={key}
      writes
      repeatable={false}
      label={label}
      selected={selected}
      onPress={() => void changeEntries(db, changes(), new Date()).catch(showWriteFailure)}
    />
  );

  function row(question: Question) {
    const [usual = [], taken = []] = question.kind === "medicines" ? [question.usual, question.taken] : [];
    const isYes = question.answer === true && taken.length === usual.length;
    const isNo = question.answer === false;
    function medicineChip(id: string) {
      const rest = taken.includes(id) ? taken.filter((other) => other !== id) : [...taken, id];
      return chip(words.medicineName(id) ?? "", taken.includes(id), () => usualChanges(entries, usual, rest), id);
    }
    return (
      <View key={question.key}>
        <QuestionRow
          text={words.textOf(question, day)}
          detail={usual.length === 1 ? usual.map(words.medicineName).join() : undefined}
        >
          {question.kind === "cold" && isYes && (
            <Chip role="button" label={t("cold.more")} onPress={() => openRecord("/cold", day)} />
          )}
          {chip(t("yes"), isYes, () => changesFor(question, entries, isYes ? null : true))}
          {chip(words.noOf(question), isNo, () => changesFor(question, entries, isNo ? null : false))}
        </QuestionRow>
        {usual.length > 1 && <ChipRow label={t("treatments:form.label")}>{usual.map(medicineChip)}</ChipRow>}
      </View>
    );
  }

  return <View>{words.on({ day, entries }).map(row)}</View>;
}
