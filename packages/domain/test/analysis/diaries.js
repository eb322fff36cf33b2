import { addDays, NO_DETAILS } from "../../src";
import { analyse } from "../../src/analysis";

export const START = "2026-04-01";
export const HOME = { lat: 49.6, lon: 6.1 };

export function entryOn(offset, severity, fields = {}) {
  const loggedAt = `${addDays(START, offset)}T20:00:00+02:00`;
  return {
    id: `entry-${offset}`,
    loggedAt,
    severity,
    ...NO_DETAILS,
    createdAt: loggedAt,
    updatedAt: loggedAt,
    ...fields,
  };
}

export function conditionsOn(offset, { tree = null, grass = null, weed = null, source = "measured", ...fields } = {}) {
  return {
    date: addDays(START, offset),
    ...HOME,
    pollen: { tree, grass, weed, mould: null },
    dominant: null,
    ...{
      aqi: null,
      tempMaxC: null,
      tempMinC: null,
      humidityPct: null,
      precipMm: null,
      windKph: null,
      dustMiteRisk: null,
    },
    source: { pollen: source, weather: source, air: null },
    fetchedAt: `${START}T07:00:00+02:00`,
    ...fields,
  };
}

/** One item a day from START: `severity`, `tags`, `symptoms`, `answers`, `medication` and `ill` make its entry, the rest its conditions. */
export function diaryOf(days, sensitivities = ["grass"]) {
  const tagIds = [...new Set(days.flatMap(({ tags = [], answers = {} }) => [...tags, ...Object.keys(answers)]))];
  const diary = {
    profile: { sensitivities, homeLat: HOME.lat, homeLon: HOME.lon, pastHomes: [], tagTest: null, pastTagTests: [] },
    tags: tagIds.map((id) => ({ id, label: id, isDefault: false, removed: false })),
    medicines: [],
    remedies: [],
    entries: [],
    conditions: [],
  };
  days.forEach(
    ({ severity, tags = [], symptoms = {}, answers = {}, medication = null, ill = null, ...conditions }, offset) => {
      if (severity !== undefined)
        diary.entries.push(
          entryOn(offset, severity, { triggerTags: tags, symptoms, tagAnswers: answers, medication, ill }),
        );
      diary.conditions.push(conditionsOn(offset, conditions));
    },
  );
  return diary;
}

export const times = (count, make) =>
  Array.from({ length: count }, (_, n) => (typeof make === "function" ? make(n) : make));

export const dayAt = (offset) => addDays(START, offset);

export const toSeverity = (felt) => Math.min(5, Math.max(0, Math.round(felt)));

/** A series around 0 in which each day keeps part of the day before. */
export function wander(random, kept, spread) {
  let value = 0;
  return () => (value = kept * value + Math.sqrt(12 * (1 - kept ** 2)) * spread * (random() - 0.5));
}

/** As of the day after the last, or the first day that can be unlocked. */
export const analysed = (days, sensitivities) =>
  analyse(diaryOf(days, sensitivities), dayAt(Math.max(14, days.length)));

export const findingOn = ({ findings }, name) => findings.find(({ factor }) => factor.split(">")[0] === name);
