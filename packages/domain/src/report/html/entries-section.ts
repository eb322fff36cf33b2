import { tidyLabel } from "../../tags";
import { CORE_SYMPTOMS } from "../../vocabulary";
import type { Report, ReportEntry } from "../model";
import { nameOfTag, type Wording } from "../wording";
import { lineCount } from "./line-count";
import { markup } from "./markup";
import type { Row, Section } from "./pagination";
import { meter, table } from "./parts";
import { CONTENT_WIDTH, LINE_HEIGHT, ROW_FONT_SIZE, ROW_HEIGHT, UPRIGHT_HEAD_HEIGHT } from "./styles";

const WIDTHS = [128, 42, 62, ...CORE_SYMPTOMS.map(() => 20), 30, 0];
const WORDS_PADDING = 8;
const WORDS_EMS = WIDTHS.reduce((left, width) => left - width, CONTENT_WIDTH - WORDS_PADDING) / ROW_FONT_SIZE;

function detailCells({ symptoms, medication }: ReportEntry, { t }: Wording) {
  if (medication === null)
    return markup`<td class="centre quiet" colspan="${CORE_SYMPTOMS.length + 1}"><i>${t("notRecorded")}</i></td>`;
  const ratings = CORE_SYMPTOMS.map((code) => {
    const rating = symptoms[code];
    return rating === undefined ? EMPTY_RATING : markup`<td class="rating shade${rating}">${rating}</td>`;
  });
  return markup`${ratings}<td class="rating">${medication ? markup`<b>${t("yes")}</b>` : markup`<span class="quiet">${t("no")}</span>`}</td>`;
}

const EMPTY_RATING = markup`<td class="rating"></td>`;

function entryRow(entry: ReportEntry, wording: Wording): Row {
  const tags = tidyLabel(entry.tags.map((tag) => nameOfTag(wording, tag)).join(", "));
  const note = tidyLabel(entry.note);
  const lines = Math.max(1, lineCount(tags, WORDS_EMS) + lineCount(note, WORDS_EMS));
  return {
    height: ROW_HEIGHT + (lines - 1) * LINE_HEIGHT,
    draw: () =>
      markup`<tr><td>${wording.day(entry.day, "full")}</td><td>${entry.time}</td><td><b>${entry.severity}</b> ${meter(entry.severity / 5, 44)}</td>${detailCells(entry, wording)}<td class="wraps">${tags && markup`<p>${tags}</p>`}${note && markup`<p><i>${note}</i></p>`}</td></tr>`,
  };
}

export function entriesSection({ entries, withNotes }: Report, wording: Wording): Section {
  const { t } = wording;
  const upright = [...CORE_SYMPTOMS.map((code) => t(`common:symptom.${code}`)), t("medication")];
  const head = [
    [t("entries.date"), t("entries.time"), t("severity")].map((label) => markup`<th>${label}</th>`),
    upright.map((label) => markup`<th class="upright"><span>${label}</span></th>`),
    markup`<th class="wraps">${t("entries.tags")}${withNotes && markup` / <i>${t("entries.note")}</i>`}</th>`,
  ];
  return {
    title: `${t("entries.title")} (${entries.length})`,
    aside: withNotes ? t("entries.key") : `${t("entries.key")} ${t("entries.noNotes")}`,
    rows: entries.map((entry) => entryRow(entry, wording)),
    frame: (rows) => table(WIDTHS, head, rows),
    frameHeight: UPRIGHT_HEAD_HEIGHT,
  };
}
