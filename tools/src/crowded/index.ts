import { addDays, type Day, dayOf, daysBetween, isInCourse, MEDICINE_KINDS } from "@allergy-diary/domain";
import { type Backup, backupSchema } from "@allergy-diary/domain/backup";
import { seededRandom, simulateDiary } from "../simulation";

const ENTRIES_A_DAY = 5;
const COUNTS = { tags: 60, medicines: 40, remedies: 30, tests: 40 };

const times = <Item>(length: number, make: (n: number) => Item) => Array.from({ length }, (_, n) => make(n));

/** As much as a diary can plausibly hold: five entries a day, 60 tags, 40 medicines, 30 remedies and 40 tests. */
export function crowdedDiary({ years = 3, today = "2026-07-01" }: { years?: number; today?: Day } = {}): Backup {
  const days = 365 * years;
  const first = addDays(today, -days);
  const random = seededRandom(21);
  const diary = simulateDiary({ days, entries: ENTRIES_A_DAY * days, today, tags: COUNTS.tags, seed: 21 });
  const startOf = (n: number, count: number) => addDays(first, Math.ceil((n * days) / count));

  const medicines = times(COUNTS.medicines, (n) => {
    const from = startOf(n, COUNTS.medicines);
    const until = addDays(from, 90);
    return {
      id: `medicine-${n}`,
      name: n === 0 ? "Cetirizine" : `Medicine ${n + 1}`,
      kind: MEDICINE_KINDS[n % MEDICINE_KINDS.length] ?? "other",
      courses: n % 2 === 0 ? [] : [{ from, until: until < today ? until : null }],
      removed: false,
    };
  });
  const tests = times(COUNTS.tests, (n) => ({
    tagId: `tag-${n}`,
    since: startOf(n, COUNTS.tests),
    until: addDays(startOf(n + 1, COUNTS.tests), -1),
  }));

  const entries = diary.entries.map((entry, n) => {
    const day = dayOf(entry.loggedAt);
    const isDaysLast = n % ENTRIES_A_DAY === ENTRIES_A_DAY - 1;
    const tested = `tag-${Math.floor((daysBetween(first, day) * COUNTS.tests) / days)}`;
    const taken = medicines.filter((medicine) =>
      isInCourse(medicine, day) ? isDaysLast : entry.medication && random() < 0.04,
    );
    return {
      ...entry,
      medication: taken.length > 0 || entry.medication,
      medicines: taken.map(({ id }) => id),
      tagAnswers: isDaysLast ? { [tested]: entry.triggerTags.includes(tested) } : {},
    };
  });

  return backupSchema.parse({
    ...diary,
    profile: { ...diary.profile, tagTest: tests.at(-1), pastTagTests: tests.slice(0, -1) },
    medicines,
    remedies: times(COUNTS.remedies, (n) => ({
      id: `remedy-${n}`,
      label: n === 0 ? "Mattress covers" : `Remedy ${n + 1}`,
      from: startOf(n + 0.5, COUNTS.remedies),
      until: n % 3 === 2 ? startOf(n + 0.99, COUNTS.remedies) : null,
    })),
    entries,
  });
}
