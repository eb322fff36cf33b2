import { changeEntries } from "@allergy-diary/data";
import { type Day, type Entry, type EntryChange, type Question, toggled, usualChanges } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "~/components/ui/chip";
import { Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { openRecord } from "~/lib/navigation";
import { QuestionRow } from "./question-row";
import { changesFor, useQuestions } from "./use-questions";

/** A logged day's questions with their answers, to give, change or take back. */
export function DayQuestions({ day, entries }: { day: Day; entries: Entry[] }) {
  const { t } = useTranslation("log");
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
    const [isYes, isNo] = [question.answer === true, question.answer === false];
    const no = chip(words.noOf(question), isNo, () => changesFor(question, entries, isNo ? null : false));
    if (isYes && usual.length > 1) {
      const medicineChip = (id: string) =>
        chip(
          words.medicineName(id) ?? "",
          taken.includes(id),
          () => usualChanges(entries, usual, toggled(taken, id)),
          id,
        );
      return (
        <View key={question.key} className="pt-2.5">
          <Text variant="control">{words.textOf(question, day)}</Text>
          <ChipRow label={words.textOf(question, day)}>
            {usual.map(medicineChip)}
            {no}
          </ChipRow>
        </View>
      );
    }
    return (
      <QuestionRow
        key={question.key}
        text={words.textOf(question, day)}
        detail={usual.map(words.medicineName).join(", ")}
      >
        {question.kind === "cold" && isYes && (
          <Chip role="button" label={t("cold.more")} onPress={() => openRecord("/cold", day)} />
        )}
        {chip(t("yes"), isYes, () => changesFor(question, entries, isYes ? null : true))}
        {no}
      </QuestionRow>
    );
  }

  return <View>{words.on({ day, entries }).map(row)}</View>;
}
