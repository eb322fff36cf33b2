import Papa from "papaparse";
import { reportWording } from "../../../locales/src/report";
import { conditionsSchema, eachDay, entrySchema, profileSchema } from "../../src";
import { renderReport, reportOf as reportOfDiary } from "../../src/report";

export const TODAY = "2026-06-30";

let made = 0;

/** `when` is a day, taken at noon, or a whole timestamp. */
export function entry(when, fields = {}) {
  const loggedAt = when.length === 10 ? `${when}T12:00:00+02:00` : when;
  const times = { loggedAt, createdAt: loggedAt, updatedAt: loggedAt };
  return entrySchema.parse({ id: `entry-id-${++made}`, severity: 2, ...times, ...fields });
}

export const logged = (from, to, fields) => eachDay(from, to).map((day) => entry(day, fields));

export const medicine = (id, kind, name = id) => ({ id, name, kind, courses: [] });

export const daily = (id, kind, from, until = null) => ({ ...medicine(id, kind), courses: [{ from, until }] });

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
  verdict: fields.evidence ?? "likely",
  estimated: false,
  tested: false,
  mask: null,
  ...fields,
});

export const profile = profileSchema.parse({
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

/** `analysis` replaces parts of the one that is worked out. */
export function reportOf({ days = "all", today = TODAY, withNotes = true, analysis, ...given }) {
  const { wholeDiary, leftOutTags = [], profile: own = profile, ...records } = given;
  const diary = { profile: { ...own, leftOutTags }, tags: [], medicines: [], remedies: [], conditions: [], ...records };
  const report = reportOfDiary(diary, { days, today, wholeDiary }, withNotes);
  return report && { ...report, analysis: { ...report.analysis, ...analysis } };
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
    .replace(/<\/?b>/g, "")
    .replace(/<[^>]*>|&ensp;/g, " ")
    .replace(/&(lt|gt|quot|#39|amp);/g, (_, name) => ({ lt: "<", gt: ">", quot: '"', "#39": "'", amp: "&" })[name])
    .replace(/\s+/g, " ");

export const pagesOf = (html) => html.split('<div class="page">').slice(1);

/** Page one or the text, as a reader sees it, on one line. */
export const read = (report, format, language) =>
  wordsOf(
    format === "html"
      ? pagesOf(write(report, format, language))[0]
      : write(report, format, language).replaceAll("<", "&lt;"),
  );
