import type { Steps } from "../../analysis";
import type { Tag } from "../../records";
import { IMPACTS, RATINGS, type Symptom } from "../../vocabulary";
import type { ReportEntry } from "../entries";
import { symptomsOf } from "../facts";
import { chunksOf } from "../lists";
import type { Report } from "../model";
import { mapWithProgress, type OnProgress } from "../progress";
import { ownWords, sentences, tagNamer, type Wording } from "../wording";
import { lineCount } from "./line-count";
import { type Content, markup } from "./markup";
import type { Section } from "./pagination";
import { meter, type Row, table } from "./parts";
import { BODY, CONTENT_WIDTH, ROW_HEIGHT, UPRIGHT_HEAD_HEIGHT } from "./styles";

const LEADING_WIDTHS = [120, 60, 46];
const RATING_WIDTH = 17;
const ANSWER_WIDTH = 24;
const WORDS_PADDING = 8;
/** A row is never split between pages, so an entry with more lines than this takes several, of so many names each. */
const [MOST_LINES, NAMES_PER_ROW] = [30, 8];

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

/** A cold and the entry's medicines, then its tags and those that it said no to. */
function namesOf({ ill, medicines, tags, answered }: ReportEntry, nameOf: (tag: Tag) => string, { t }: Wording) {
  const denied = answered.no.map((tag) => `${nameOf(tag)} (${t("no")})`);
  const lists = [
    ill ? [t("csv.ill")] : [],
    medicines.map(({ name }) => ownWords(name)),
    [...tags.map(nameOf), ...denied],
  ];
  return lists.filter(({ length }) => length > 0);
}

export function* entriesSection(report: Report, wording: Wording, onProgress?: OnProgress): Steps<Section> {
  const { t } = wording;
  const { entries, withNotes } = report;
  const symptoms = symptomsOf(report);
  const detailCells = detailCellsOf(symptoms, wording);
  const namer = tagNamer(wording, report.includedTags);
  const nameOfTag = (tag: Tag) => ownWords(namer(tag));
  const answers = [...IMPACTS.map((area) => t(`common:impact.${area}`)), t("medication")];
  const widths = [...LEADING_WIDTHS, ...symptoms.map(() => RATING_WIDTH), ...answers.map(() => ANSWER_WIDTH), 0];
  const ems = widths.reduce((left, width) => left - width, CONTENT_WIDTH - WORDS_PADDING) / BODY.size;

  // A long diary repeats the same few names thousands of times.
  const measured = new Map<string, number>();
  function linesOf(text: string) {
    const lines = measured.get(text) ?? lineCount(text, ems);
    measured.set(text, lines);
    return lines;
  }

  const row = (lead: () => Content, names: string, note: string): Row => ({
    height: ROW_HEIGHT + Math.max(0, linesOf(names) + linesOf(note) - 1) * BODY.line,
    draw: () =>
      markup`<tr>${lead()}<td class="wraps">${names && markup`<p>${names}</p>`}${note && markup`<p><i>${note}</i></p>`}</td></tr>`,
  });
  const blank = () => markup`<td colspan="${widths.length - 1}"></td>`;

  function entryRows(entry: ReportEntry) {
    const lists = namesOf(entry, nameOfTag, wording);
    const [names, note] = [lists.map((list) => list.join(", ")).join(" · "), entry.note && ownWords(entry.note)];
    const figures = () =>
      markup`<td>${wording.day(entry.day, "full")}</td><td>${wording.time(entry.time)}</td><td><b>${entry.severity}</b> ${meter(entry.severity / 5, 30)}</td>${detailCells(entry)}`;
    if (linesOf(names) + linesOf(note) <= MOST_LINES) return [row(figures, names, note)];
    const parts = lists.flatMap((list) => chunksOf(list, NAMES_PER_ROW));
    return [row(figures, "", note), ...parts.map((part) => row(blank, part.join(", "), ""))];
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
    rows: (yield* mapWithProgress(entries, entryRows, onProgress)).flat(),
    frame: (rows) => table(widths, head, rows),
    frameHeight: UPRIGHT_HEAD_HEIGHT,
  };
}
