import Papa from "papaparse";
import { reportWording } from "../../../locales/src/report";
import { conditionsSchema, entrySchema, profileSchema } from "../../src";
import { buildReport, recentPeriod, renderReport } from "../../src/report";

export const TODAY = "2026-06-30";
export const LOCKED = { unlocked: false, span: null, findings: [], betterDays: [] };

let made = 0;

/** `when` is a day, taken at noon, or a whole timestamp. */
export function entry(when, fields = {}) {
  const loggedAt = when.length === 10 ? `${when}T12:00:00+02:00` : when;
  const times = { loggedAt, createdAt: loggedAt, updatedAt: loggedAt };
  return entrySchema.parse({ id: `entry-id-${++made}`, severity: 2, ...times, ...fields });
}

export const conditions = (date, fields = {}) =>
  conditionsSchema.parse({
    date,
    lat: 49.6,
    lon: 6.1,
    pollen: { grass: 7.1 },
    source: { pollen: "measured", weather: "forecast" },
    fetchedAt: `${date}T07:00:00+02:00`,
    ...fields,
  });

export const finding = (factor, fields = {}) => ({
  kind: /[<>]\d+$/.test(factor) ? "condition" : "tag",
  factor,
  tagId: null,
  defaultTag: null,
  effect: 1.84,
  meanWith: 3.1,
  meanWithout: 1.26,
  daysWith: 9,
  daysWithout: 22,
  evidence: "likely",
  estimated: false,
  ...fields,
});

export const unlocked = (findings, betterDays = []) => ({
  unlocked: true,
  span: { from: "2025-03-01", to: TODAY, days: 31 },
  findings,
  betterDays,
});

const profile = profileSchema.parse({
  id: "profile-id",
  sensitivities: ["dustMite", "grass"],
  homeLat: 49.6,
  homeLon: 6.1,
  homeName: "Luxembourg",
  language: "en",
  notifyBrief: false,
  notifyInsights: false,
  disclaimerAcceptedAt: "2026-01-01T08:00:00+01:00",
});

export function reportOf({ entries, tags = [], conditions = [], today = TODAY, ...options }) {
  const defaults = { period: recentPeriod(entries, today, null), today, withNotes: true, analysis: LOCKED };
  return buildReport({ profile, entries, tags, conditions }, { ...defaults, ...options });
}

export const write = (report, format, language = "en") =>
  renderReport(report, format, reportWording(language), language !== "en");

export function parseCsv(csv, options = {}) {
  const { data, errors } = Papa.parse(csv, { header: true, skipEmptyLines: true, newline: "\r\n", ...options });
  if (errors.length > 0) throw new Error(errors[0].message);
  return data;
}

/** What a reader sees of some HTML, on one line. */
export const wordsOf = (html) =>
  html
    .replace(/<head>.*<\/head>/s, "")
    .replace(/<[^>]*>|&ensp;/g, " ")
    .replace(/&(lt|gt|quot|#39|amp);/g, (_, name) => ({ lt: "<", gt: ">", quot: '"', "#39": "'", amp: "&" })[name])
    .replace(/\s+/g, " ");

export const pagesOf = (html) => html.split('<div class="page">').slice(1);
