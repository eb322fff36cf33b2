import {
  answerChanges,
  type AskedDay,
  coldChanges,
  type Day,
  type Entry,
  type Question,
  questionsOn,
  usualChanges,
} from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { useToday } from "~/hooks/use-clock";
import { useMedicines } from "~/hooks/use-medicines";
import { useProfile } from "~/hooks/use-profile";
import { useTags } from "~/hooks/use-tags";

/** What a yes or a no changes in the day's entries. Null takes the answer back. */
export function changesFor(question: Question, entries: Entry[], yes: boolean | null) {
  if (question.kind === "cold") return coldChanges(entries, yes);
  if (question.kind === "tag") return answerChanges(entries, question.tagId, yes);
  return usualChanges(entries, question.usual, yes === null ? null : yes ? question.usual : []);
}

/** A day's questions, and their words. */
export function useQuestions() {
  const { t } = useTranslation(["log", "treatments"]);
  const [profile, today, tags, medicines] = [useProfile(), useToday(), useTags().byId, useMedicines()];

  const isOffered = (question: Question) =>
    question.kind !== "tag" || question.answer !== null || tags.get(question.tagId)?.removed === false;

  function textOf(question: Question, day: Day) {
    if (question.kind !== "tag") return t(question.kind === "cold" ? "cold.question" : "treatments:usual.question");
    return t(day === today ? "followUp.tagToday" : "followUp.tagThatDay", { tag: tags.get(question.tagId)?.name });
  }

  return {
    on: (asked: Omit<AskedDay, "followsCold">) =>
      questionsOn(asked, profile, medicines.query.data ?? []).filter(isOffered),
    textOf,
    noOf: ({ kind }: Question) => t(kind === "medicines" ? "treatments:usual.none" : "no"),
    medicineName: (id: string) => medicines.byId.get(id)?.name,
  };
}
