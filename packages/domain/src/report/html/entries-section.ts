import { tidyLabel } from "../../tags";
import type { Tag } from "../../records";
import { IMPACTS, type Symptom } from "../../vocabulary";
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

function detailCells({ symptoms, medication, impact }: ReportEntry, shown: readonly Symptom[], { t }: Wording) {
  const answer = (yes: boolean | null) =>
    yes === null ? EMPTY : markup`<td class="rating fine ${yes ? "strong" : "quiet"}">${t(yes ? "yes" : "no")}</td>`;
  const ratings = shown.map((code) => {
    const rating = symptoms[code];
    return rating === undefined ? EMPTY : markup`<td class="rating shade${rating}">${rating}</td>`;
  });
  return [ratings, IMPACTS.map((area) => answer(impact && impact.includes(area))), answer(medication)];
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
        markup`<tr><td>${wording.day(entry.day, "full")}</td><td>${wording.time(entry.time)}</td><td><b>${entry.severity}</b> ${meter(entry.severity / 5, 30)}</td>${detailCells(entry, symptoms, wording)}<td class="wraps">${words()}</td></tr>`,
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
