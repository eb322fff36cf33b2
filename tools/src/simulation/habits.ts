import { addDays, dayOf, type Entry, IMPACTS, NO_DETAILS } from "@allergy-diary/domain";
import { type Backup, backupSchema } from "@allergy-diary/domain/backup";

const TESTED_TAG = "tag-0";
const TEST_DAYS = 45;

const MEDICINES = [
  { id: "medicine-0", name: "Cetirizine", kind: "antihistamine", courses: [] },
  { id: "medicine-1", name: "Mometasone spray", kind: "nasalSteroid", courses: [{ from: null, until: null }] },
];

/**
 * The diary as people keep one: one tap on good days, the form with medicines and impact on bad ones, the first tag
 * under test for the last weeks, and a remedy that does nothing, started halfway.
 */
export function withRealHabits(diary: Backup, days: number, random: () => number): Backup {
  const today = dayOf(diary.exportedAt);
  const since = addDays(today, -Math.min(days, TEST_DAYS));
  const hasTest = diary.tags.some(({ id }) => id === TESTED_TAG);

  function detailsOfBadDay({ symptoms, triggerTags, note, medication, severity }: Entry) {
    const medicines = MEDICINES.filter(({ courses }) => medication && (courses.length === 0 || random() < 0.6)).map(
      ({ id }) => id,
    );
    const impact = random() < 0.8 ? IMPACTS.filter((_, rank) => random() < severity / (6 + 3 * rank)) : null;
    return { symptoms, triggerTags, note, medication, medicines, impact };
  }

  function asKept(entry: Entry): Entry {
    const kept = { ...entry, ...NO_DETAILS, ...(entry.severity >= 3 && detailsOfBadDay(entry)) };
    if (!hasTest || dayOf(entry.loggedAt) < since || random() < 0.15) return kept;
    const met = entry.triggerTags.includes(TESTED_TAG);
    const triggerTags = met ? [...new Set([...kept.triggerTags, TESTED_TAG])] : kept.triggerTags;
    return { ...kept, triggerTags, tagAnswers: { [TESTED_TAG]: met } };
  }

  return backupSchema.parse({
    ...diary,
    profile: { ...diary.profile, tagTest: hasTest ? { tagId: TESTED_TAG, since } : null },
    medicines: MEDICINES,
    remedies: [{ id: "remedy-0", label: "Mattress covers", from: addDays(today, -Math.floor(days / 2)) }],
    entries: diary.entries.map(asKept),
  });
}
