import { tidyLabel } from "../../tags";
import type { Tag } from "../../records";
import { IMPACTS, RATINGS, type Symptom } from "../../vocabulary";
import { symptomsOf } from "../facts";
import type { Report, ReportEntry } from "../model";
import { sentences, tagNamer, type Wording } from "../wording";
import { lineCount } from "./line-count";
import { markup } from "./markup";
import type { Row, Section } from "./pagination";
import { meter, table } from "./parts";
import { BODY, CONTENT_WIDTH, ROW_HEIGHT, UPRIGHT_HEAD_HEIGHT } from "./styles";

const LEADING_WIDTHS = [120, 60, 46];
const RATING_WIDTH = 17;
const ANSWER_WIDTH = 24;
const WORDS_PADDING = 8;

const EMPTY = markup`<td class="rating"></td>`;

const RATING_CELLS = RATINGS.map((rating) => markup`<td class="rating shade${rating}">${rating}</td>`);

/** Gives an entry's cells of ratings and answers. The same few cells serve every row. */
function detailCellsOf(shown: readonly Symptom[], { t }: Wording) {
  const yes = markup`<td class="rating fine strong">${t("yes")}</td>`;
  const no = markup`<td class="rating fine quiet">${t("no")}</td>`;
  const answer = (said: boolean | null) => (said === null ? EMPTY : said ? yes : no);
  return ({ symptoms, medication, impact }: ReportEntry) => [
    shown.map((code) => (symptoms[code] === undefined ? EMPTY : RATING_CELLS[symptoms[code]])),
    IMPACTS.map((area) => answer(impact && impact.includes(area))),
    answer(medication),
  ];
}

/** The entry's medicines and tags, and the tags that it said no to. */
function namesOf({ medicines, tags, answered }: ReportEntry, nameOf: (tag: Tag) => string, { t }: Wording) {
  if (medicines.length + tags.length + answered.no.length === 0) return "";
  const denied = answered.no.map((tag) => `${nameOf(tag)} (${t("no")})`);
  const lists = [medicines.map(({ name }) => name), [...tags.map(nameOf), ...denied]];
  return lists
    .map((names) => names.join(", "))
    .filter(Boolean)
    .join(" · ");
}

export function entriesSection(report: Report, wording: Wording): Section {
  const { t } = wording;
  const { entries, withNotes } = report;
  const symptoms = symptomsOf(report);
  const detailCells = detailCellsOf(symptoms, wording);
  const nameOfTag = tagNamer(wording, report.includedTags);
  const answers = [...IMPACTS.map((area) => t(`common:impact.${area}`)), t("medication")];
  const widths = [...LEADING_WIDTHS, ...symptoms.map(() => RATING_WIDTH), ...answers.map(() => ANSWER_WIDTH), 0];
  const ems = widths.reduce((left, width) => left - width, CONTENT_WIDTH - WORDS_PADDING) / BODY.size;

  // A long diary repeats the same few names thousands of times.
  const measured = new Map<string, number>();
  function linesOf(text: string) {
    const lines = measured.get(text) ?? lineCount(tidyLabel(text), ems);
    measured.set(text, lines);
    return lines;
  }

  function entryRow(entry: ReportEntry): Row {
    const names = namesOf(entry, nameOfTag, wording);
    const words = () => [
      names && markup`<p>${tidyLabel(names)}</p>`,
      entry.note && markup`<p><i>${tidyLabel(entry.note)}</i></p>`,
    ];
    return {
      height: ROW_HEIGHT + Math.max(0, linesOf(names) + linesOf(entry.note) - 1) * BODY.line,
      draw: () =>
        markup`<tr><td>${wording.day(entry.day, "full")}</td><td>${wording.time(entry.time)}</td><td><b>${entry.severity}</b> ${meter(entry.severity / 5, 30)}</td>${detailCells(entry)}<td class="wraps">${words()}</td></tr>`,
    };
  }

  const upright = (label: string) => markup`<th class="upright"><span>${label}</span></th>`;
  const head = [
    markup`<th>${t("entries.date")}</th><th>${t("entries.time")}</th>`,
    [t("severity"), ...symptoms.map((code) => t(`common:symptom.${code}`)), ...answers].map(upright),
    markup`<th class="wraps">${t("csv.medicines")} · ${t("entries.tags")}${withNotes && markup` / <i>${t("entries.note")}</i>`}</th>`,
  ];
  return {
    title: `${t("entries.title")} (${entries.length})`,
    aside: sentences([t("entries.key"), !withNotes && t("entries.noNotes")]),
    rows: entries.map(entryRow),
    frame: (rows) => table(widths, head, rows),
    frameHeight: UPRIGHT_HEAD_HEIGHT,
  };
}
