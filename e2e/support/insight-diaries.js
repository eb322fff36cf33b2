import { simulateDiary } from "@allergy-diary/tools/simulation";

const TREATED_FROM = "2026-04-20";

/** Fifteen months of someone with a grass and a tree allergy, who blames wine, tests two suspects and tries two remedies. */
export function twoAllergies() {
  const diary = simulateDiary({ days: 450, seed: 2 });
  const conditions = new Map(diary.conditions.map((day) => [day.date, day]));
  const entries = diary.entries.map((entry, n) => {
    const day = entry.loggedAt.slice(0, 10);
    const { tree, grass } = conditions.get(day).pollen;
    const cat = n % 5 === 0;
    const felt = 0.6 + (n % 3) / 2 + Math.min(1.3, tree / 4) + (grass > 3 ? 3 : 0) + (cat ? 1.5 : 0);
    const severity = Math.min(5, Math.round(day < TREATED_FROM ? felt : felt / 2));
    const tagAnswers = day >= "2026-06-24" ? { "tag-3": n % 4 === 0 } : day < "2025-12-01" ? { "tag-0": cat } : {};
    const blamed = severity >= 4 && n % 2 ? ["tag-2"] : [];
    const triggerTags = [...blamed, ...Object.keys(tagAnswers).filter((tagId) => tagAnswers[tagId])];
    return { ...entry, severity, triggerTags, tagAnswers, medication: severity >= 4 || null };
  });
  const sensitivities = ["tree", "grass", "weed", "mould"];
  return {
    ...diary,
    entries,
    profile: { ...diary.profile, sensitivities, tagTest: { tagId: "tag-3", since: "2026-06-24" } },
    remedies: [
      { id: "covers", label: "Mite-proof bedding", from: TREATED_FROM, until: null },
      { id: "filter", label: "Air filter in the bedroom", from: "2026-06-25", until: null },
    ],
  };
}

/** March to mid-September of someone with a grass allergy, who used a spray. Heat and smog came with the season's peak. */
export function oneSummer() {
  const diary = simulateDiary({ days: 190, today: "2026-09-15" });
  const conditions = diary.conditions.map((day) => {
    return { ...day, tempMaxC: day.pollen.grass > 5 ? 27 : 18, aqi: day.pollen.grass > 6 ? 70 : 30 };
  });
  const courses = [{ from: "2026-06-12", until: "2026-07-31" }];
  const medicines = [{ id: "spray", name: "Nasal spray", kind: "nasalSteroid", courses }];
  return { diary: { ...diary, conditions, medicines }, now: "2026-09-15T12:00:00+02:00" };
}
