import { addDays, dayOf, DEFAULT_TAGS, IMPACTS, MEDICINE_KINDS, SENSITIVITIES, SYMPTOMS } from "@allergy-diary/domain";
import { CONDITION_FACTORS } from "@allergy-diary/domain/analysis";
import { reportOf } from "@allergy-diary/domain/report";
import { simulateDiary } from "@allergy-diary/tools/simulation";

const TODAY = "2026-09-28";

const NOTES = [
  "W".repeat(280),
  "ЩЖШЮ ".repeat(56),
  "🤧".repeat(280),
  "花粉".repeat(140),
  "Heuschnupfenmedikamentenunverträglichkeit ".repeat(6),
  "line\n".repeat(56),
  "Eyes streaming all afternoon after cutting the lawn; better once I had showered and shut the windows. ".repeat(2),
];

const MEDICINE_NAMES = [
  "Fluticasone furoate 27.5 µg nasal spray",
  "Будесонид + формотерол 160/4,5 мкг/доза",
  "W".repeat(38),
  "Azelastinhydrochlorid-Augentropfen 0,5",
];

const QUESTION =
  "Щекочет в носу каждое утро, хотя я принимаю всё, что вы назначили весной. Можно ли начать иммунотерапию этой осенью, и нужно ли отдавать кошку родителям на дачу?";

function crowdedDiary(days, medicineCount, remedyCount) {
  const diary = simulateDiary({ days: days + 365, entries: Math.min(900, days + 365), today: TODAY, habits: "real" });
  const sources = ["estimate", "forecast", "measured", null];
  const tags = diary.tags.map((tag, n) => ({ ...tag, label: `Großmutters Wellensittich Nr ${n}` }));
  const medicines = Array.from({ length: medicineCount }, (_, n) => ({
    id: `medicine-${n}`,
    name: `${MEDICINE_NAMES[n % MEDICINE_NAMES.length]}${n}`,
    kind: MEDICINE_KINDS[n % MEDICINE_KINDS.length],
    courses: n % 2 === 0 ? [{ from: addDays(TODAY, -Math.ceil(days / 2)), until: null }] : [],
  }));
  const full = (n) => ({
    note: NOTES[n % NOTES.length],
    triggerTags: n % 2 ? DEFAULT_TAGS : [tags[0].id],
    symptoms: Object.fromEntries(SYMPTOMS.map((code, rank) => [code, (n + rank) % 4])),
    medication: true,
    medicines: medicines.map(({ id }) => id),
    impact: IMPACTS,
    ill: n % 15 === 0,
    tagAnswers: { [tags[1].id]: false },
  });
  return {
    ...diary,
    profile: { ...diary.profile, sensitivities: SENSITIVITIES, leftOutTags: ["tag-4"] },
    tags: [...tags, ...DEFAULT_TAGS.map((id) => ({ id, label: id, isDefault: true }))],
    medicines,
    remedies: Array.from({ length: remedyCount }, (_, n) => ({
      id: `remedy-${n}`,
      label: `Milbendichte Matratzenschonbezüge Nr. ${n}`,
      from: addDays(TODAY, -Math.ceil(days / (n + 2))),
      until: n % 2 ? addDays(TODAY, -1) : null,
    })),
    entries: diary.entries.map((entry, n) => {
      if (n % 5 === 0 || dayOf(entry.loggedAt) === addDays(TODAY, -1)) return { ...entry, ...full(n) };
      return n % 7 === 0 ? { ...entry, medication: true, medicines: [] } : entry;
    }),
    conditions: diary.conditions
      .map((day, n) => ({
        ...day,
        pollen: { ...day.pollen, mould: 10 },
        source: { pollen: sources[n % 4], weather: sources[n % 4] },
      }))
      .filter((day) => day.source.pollen),
  };
}

/** As much as every part of a report can hold: all sensitivities and sources, long names and notes, many findings. */
export function crowdedReport(days, { medicines = 8, remedies = 2 } = {}) {
  const diary = crowdedDiary(days, medicines, remedies);
  const report = reportOf(diary, { days, today: TODAY, wholeDiary: true }, true);
  const figures = { effect: 1.5, meanWith: 3, meanWithout: 1.5, daysWith: 1234, daysWithout: 2345, mask: null };
  const hints = CONDITION_FACTORS.slice(4).map((factor) => ({
    ...figures,
    kind: "condition",
    factor,
    estimated: true,
    evidence: "hint",
    verdict: "hint",
  }));
  const analysis = {
    ...report.analysis,
    findings: [
      { ...figures, kind: "tag", factor: diary.tags[0].label, tested: true, evidence: "likely", verdict: "likely" },
      ...hints.slice(1, 3),
    ],
    maskedFindings: [{ ...hints[0], evidence: "likely", verdict: "likely", mask: { days: "all" } }],
    betterDays: hints.slice(3).map((one) => ({ ...one, effect: -1.5, meanWith: 1.5, meanWithout: 3 })),
  };
  return { ...report, analysis, question: QUESTION };
}
