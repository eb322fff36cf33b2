import { askedDaysQuery, changeEntries, skipKey, skippedQuestionsQuery, skipQuestion } from "@allergy-diary/data";
import { type AskedDay, type EntryChange, isOpenQuestion, type Question, usualChanges } from "@allergy-diary/domain";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/button";
import { Chip, ChipRow } from "~/components/ui/chip";
import { showWriteFailure, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useDayName } from "~/hooks/use-formats";
import { useQuickLogStore } from "~/stores/quick-log-store";
import { ChoiceChips } from "./choice-rows";
import { QuestionRow } from "./question-row";
import { useDayToast } from "./use-day-toast";
import { changesFor, useQuestions } from "./use-questions";

function OpenQuestion({ asked: { day, entries }, question }: { asked: AskedDay; question: Question }) {
  const { t } = useTranslation(["log", "treatments", "common"]);
  const db = useDatabase();
  const [today, dayName, showDayToast, words] = [useToday(), useDayName(), useDayToast(), useQuestions()];
  const usual = question.kind === "medicines" ? question.usual : [];
  /** The medicines that are still ticked, while the person leaves some out. */
  const [taken, setTaken] = useState<string[]>();
  const text = question.kind === "cold" ? t("cold.still") : words.textOf(question, day);
  const names = (ids: string[]) => ids.map(words.medicineName).join(", ");

  async function store(said: string, changes: EntryChange[]) {
    const undo = await changeEntries(db, changes, new Date());
    const actions = [undoAction(() => changeEntries(db, undo, new Date()))];
    showDayToast(day, said, { topic: "answer", isLocal: true, actions });
  }
  const answer = (label: string, changes: () => EntryChange[], said = `${text} ${label}`) => (
    <Chip role="button" writes label={label} onPress={() => void store(said, changes()).catch(showWriteFailure)} />
  );
  const took = (ids: string[]) =>
    ids.length > 0 ? t("treatments:usual.took", { names: names(ids) }) : t("treatments:usual.tookNone");
  const yes = answer(t("yes"), () => changesFor(question, entries, true), usual.length > 0 ? took(usual) : undefined);
  const no = answer(
    words.noOf(question),
    () => changesFor(question, entries, false),
    usual.length > 0 ? took([]) : undefined,
  );
  const about = question.kind === "tag" ? t("followUp.test") : !taken && names(usual);

  return (
    <View className="-mr-2.5 -mt-1.5">
      <QuestionRow day={day !== today && dayName(day)} text={text} detail={about || undefined}>
        {taken ? answer(t("common:actions.save"), () => usualChanges(entries, usual, taken), took(taken)) : yes}
        {usual.length < 2 && no}
        {usual.length > 1 && !taken && (
          <Chip role="button" label={t("treatments:usual.notAll")} onPress={() => setTaken(usual)} />
        )}
        <IconButton
          icon={X}
          tone="soft"
          writes
          label={t("followUp.skip")}
          onPress={() => void skipQuestion(db, skipKey(day, question.key)).catch(showWriteFailure)}
        />
      </QuestionRow>
      {taken && (
        <ChipRow label={t("treatments:form.label")}>
          <ChoiceChips
            ids={usual}
            choice={{ offered: usual, selected: taken, nameOf: words.medicineName, onChange: setTaken }}
          />
          {no}
        </ChipRow>
      )}
    </View>
  );
}

/** One short row about today, or about a day that was just filled in. It can be ignored, which records nothing. */
export function FollowUp() {
  const db = useDatabase();
  const today = useToday();
  const questions = useQuestions();
  const logged = useQuickLogStore();
  // Today, then the others in their order, so that the question stays put while more days are filled in.
  const days = [...new Set([today, ...(logged.on === today ? logged.days : [])])];
  const { data: askedDays = [] } = useQuery({ ...askedDaysQuery(db, days), placeholderData: keepPreviousData });
  const { data: skipped } = useQuery(skippedQuestionsQuery(db));
  for (const asked of skipped ? askedDays : []) {
    const isOpen = (question: Question) =>
      isOpenQuestion(question, asked) && !skipped?.includes(skipKey(asked.day, question.key));
    const question = questions.on(asked).find(isOpen);
    if (question) return <OpenQuestion key={skipKey(asked.day, question.key)} asked={asked} question={question} />;
  }
  return null;
}
