import type { Api } from "@allergy-diary/contract";
import { addDays, type Conditions, DEFAULT_TAGS, type Language, type Sensitivity } from "@allergy-diary/domain";
import { analyse } from "@allergy-diary/domain/analysis";
import { briefInput, lastWeek } from "@allergy-diary/domain/brief";
import { seededRandom, simulateDiary } from "../simulation";

const PROFILES: Sensitivity[][] = [
  ["grass"],
  ["tree", "grass"],
  ["grass", "dustMite"],
  ["grass", "weed", "mould"],
  ["dustMite"],
  ["tree", "grass", "weed", "mould", "dustMite"],
];

const asEstimate = (day: Conditions): Conditions => ({
  ...day,
  aqi: null,
  source: { pollen: "estimate", weather: "estimate", air: null },
});

/**
 * The request that the app would send for a simulated diary. Seeds vary the kind, the season, the sensitivities, the
 * diary's age, the source of the conditions, and whether the diary is in the brief.
 */
export function sampleRequest(seed: number, language: Language): Api["BriefRequest"] {
  const random = seededRandom(seed);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)] as Item;
  const today = addDays("2026-04-01", Math.floor(random() * 150));
  const diary = simulateDiary({ days: pick([9, 20, 60, 120]), today, seed });

  diary.profile = { ...diary.profile, language, sensitivities: pick(PROFILES), diaryInBriefs: random() < 0.85 };
  const [estimated, smoggy, builtInTag] = [random() < 0.35, random() < 0.2, random() < 0.5 && pick(DEFAULT_TAGS)];
  diary.conditions = diary.conditions.map((day) =>
    estimated ? asEstimate(day) : { ...day, aqi: (day.aqi ?? 0) + (smoggy ? 80 : 0) },
  );
  if (builtInTag) {
    diary.tags.push({ id: builtInTag, label: builtInTag, isDefault: true, removed: false });
    for (const entry of diary.entries)
      entry.triggerTags = entry.triggerTags.map((id) => (id === "tag-0" ? builtInTag : id));
  }

  const period = seed % 3 === 0 ? lastWeek(today) : { kind: "morning" as const, periodStart: today };
  const conditions = new Map(diary.conditions.map((day) => [day.date, day]));
  return briefInput(period, { ...diary, conditions, units: "metric", analysis: analyse(diary, today) }).request;
}
