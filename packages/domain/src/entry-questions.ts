import type { Day } from "./calendar";
import { usualMedicines } from "./courses";
import { summariseDays } from "./diary-days";
import { type EntryChange, withMedicines } from "./entry-draft";
import type { Entry, Medicine, Profile } from "./records";

/** A cold is still asked about when this many days have passed since the last logged day. */
export const COLD_GAP_DAYS = 7;

export interface AskedDay {
  day: Day;
  /** Oldest first. */
  entries: Entry[];
  /** Whether the logged day before it was a cold. */
  followsCold: boolean;
}

/** `answer` is null while the day does not say. `key` names the question on every day. */
export type Question = { key: string; answer: boolean | null } & (
  { kind: "cold" } | { kind: "tag"; tagId: string } | { kind: "medicines"; usual: string[]; taken: string[] }
);

type Tests = Pick<Profile, "tagTest" | "pastTagTests">;

function tagsTestedOn(day: Day, { tagTest, pastTagTests }: Tests) {
  const tests = [...(tagTest ? [{ ...tagTest, until: day }] : []), ...pastTagTests];
  return tests.filter(({ since, until }) => since <= day && day <= until).map(({ tagId }) => tagId);
}

/** All that a logged day can be asked, answered or not. It never depends on the severity, which would skew the answers. */
export function questionsOn(
  { day, entries }: Omit<AskedDay, "followsCold">,
  tests: Tests,
  medicines: readonly Medicine[],
): Question[] {
  const [summary] = summariseDays(entries);
  if (!summary) return [];
  const questions: Question[] = [{ kind: "cold", key: "cold", answer: summary.ill }];
  for (const tagId of new Set([...tagsTestedOn(day, tests), ...Object.keys(summary.tagAnswers)]))
    questions.push({ kind: "tag", key: `tag ${tagId}`, tagId, answer: summary.tagAnswers[tagId] ?? null });
  const usual = usualMedicines(medicines, day).map(({ id }) => id);
  const taken = usual.filter((id) => summary.medicineIds.includes(id));
  const answer = summary.medication === null ? null : taken.length > 0;
  if (usual.length > 0) questions.push({ kind: "medicines", key: "medicines", usual, taken, answer });
  return questions;
}

/** What Home asks of its own accord. A cold is asked about only after one. */
export const isOpenQuestion = ({ kind, answer }: Question, { followsCold }: AskedDay) =>
  answer === null && (kind !== "cold" || followsCold);

/** A day's answer about a tag goes into its last entry. A no also takes back that day's ticks, and null the answer. */
export function answerChanges(dayEntries: Entry[], tagId: string, yes: boolean | null): EntryChange[] {
  return dayEntries.flatMap(({ id, triggerTags, tagAnswers }, index) => {
    const { [tagId]: before, ...otherAnswers } = tagAnswers;
    const others = triggerTags.filter((other) => other !== tagId);
    if (yes !== null && index === dayEntries.length - 1)
      return { id, triggerTags: yes ? [...others, tagId] : others, tagAnswers: { ...otherAnswers, [tagId]: yes } };
    const isContradicted = before !== undefined || (yes === false && triggerTags.includes(tagId));
    return !yes && isContradicted ? { id, triggerTags: others, tagAnswers: otherAnswers } : [];
  });
}

/** A yes beats a no within a day, so the answer goes into each of its entries. */
export const coldChanges = (entries: Entry[], ill: boolean | null): EntryChange[] =>
  entries.filter((entry) => entry.ill !== ill).map(({ id }) => ({ id, ill }));

/**
 * Records which of the `usual` medicines were taken, and leaves the day's other medicines alone. An empty `taken` is
 * the person's "none", and null takes the answer back.
 */
export function usualChanges(dayEntries: Entry[], usual: string[], taken: string[] | null): EntryChange[] {
  const missing = (taken ?? []).filter((id) => !dayEntries.some(({ medicines }) => medicines.includes(id)));
  return dayEntries.map(({ id, medicines, medication }, index) => {
    const isLast = index === dayEntries.length - 1;
    const kept = medicines.filter((other) => !usual.includes(other) || taken?.includes(other));
    const named = isLast ? [...kept, ...missing] : kept;
    if (named.length > 0) return { id, ...withMedicines(named) };
    const isUnnamed = medication === true && medicines.length === 0;
    const saysNone = taken !== null && (medication === false || (isLast && taken.length === 0));
    return { id, medicines: [], medication: isUnnamed || (saysNone ? false : null) };
  });
}
