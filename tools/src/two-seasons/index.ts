import { dayOf, type Entry, IMPACTS, NO_DETAILS, type Rating, type Severity } from "@allergy-diary/domain";
import { type Backup, backupSchema } from "@allergy-diary/domain/backup";
import { seededRandom, simulateDiary } from "../simulation";

const TABLET_FROM = "2025-11-03";
const isWithin = (day: string, from: string, to: string) => from <= day && day <= to;

const MEDICINES = [
  { id: "cetirizine", name: "Cetirizine", kind: "antihistamine" },
  { id: "salbutamol", name: "Salbutamol", kind: "reliever" },
  { id: "tablet", name: "Grass pollen tablet", kind: "immunotherapy", courses: [{ from: TABLET_FROM }] },
];

/** Two made-up grass seasons with immunotherapy begun between them, a cold, and a winter that was seldom logged. */
export function twoSeasons(seed = 1): Backup {
  const random = seededRandom(seed);
  const diary = simulateDiary({ days: 570, today: "2026-10-12", seed });
  const grassOn = new Map(diary.conditions.map(({ date, pollen }) => [date, pollen.grass ?? 0]));

  function asLived(entry: Entry): Entry[] {
    const day = dayOf(entry.loggedAt);
    const ill = isWithin(day, "2026-02-09", "2026-02-14");
    if (!ill && isWithin(day, "2025-11-20", "2026-03-10") && random() < 0.6) return [];
    const isTreated = day >= TABLET_FROM;
    const metCat = entry.triggerTags.includes("tag-0");
    const felt = (isTreated ? 0.33 : 0.62) * (grassOn.get(day) ?? 0) + (metCat ? 1 : 0) + 1.4 * random() - 0.7;
    const severity = (ill ? 3 : Math.min(5, Math.max(0, Math.round(felt)))) as Severity;
    const rating = Math.ceil(0.6 * severity) as Rating;
    const wheezed = (severity >= 4 || ill) && random() < 0.35;
    const tookTablet = isTreated && !isWithin(day, "2026-08-03", "2026-08-06") && random() < 0.97;
    const medicines = [
      severity >= 3 && !ill && random() < 0.75 && "cetirizine",
      wheezed && "salbutamol",
      tookTablet && "tablet",
    ].filter((id) => id !== false);
    const details = severity >= 2 && {
      symptoms: {
        sneezing: rating,
        ...(random() < 0.6 && { itchyEyes: rating }),
        ...(random() < 0.4 && { congestion: rating }),
        ...(wheezed && { wheeze: 1 as const }),
      },
      impact: severity >= 3 ? IMPACTS.filter((_, rank) => random() < severity / (6 + 4 * rank)) : null,
      triggerTags: entry.triggerTags,
      note: entry.note,
    };
    const says = medicines.length > 0 ? random() < 0.9 : isTreated;
    return [
      {
        ...entry,
        ...NO_DETAILS,
        ...details,
        ...(says && { medication: medicines.length > 0, medicines }),
        severity,
        ill: ill || null,
      },
    ];
  }

  const profile = { ...diary.profile, sensitivities: ["grass"] };
  return backupSchema.parse({ ...diary, profile, medicines: MEDICINES, entries: diary.entries.flatMap(asLived) });
}
