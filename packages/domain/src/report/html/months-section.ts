import { bandOf } from "../../scores";
import { BANDS } from "../../vocabulary";
import { daysInShort } from "../counts";
import type { Count, Figures } from "../figures";
import type { Level } from "../levels";
import type { Report } from "../model";
import { type Month, monthsOf } from "../months";
import { lengthOf } from "../period";
import type { Wording } from "../wording";
import { markup } from "./markup";
import type { Section } from "./pagination";
import { meter, table } from "./parts";
import { ROW_HEIGHT } from "./styles";

const HEAD_HEIGHT = 38;
const COUNT_WIDTH = 55;

type Column = [heading: string, countOf: (figures: Figures) => Count];

const COUNTS: Column[] = [
  ["symptomDays", ({ symptomDays }) => symptomDays],
  ["affectedDays", ({ affected }) => affected],
  ["asNeededDays", ({ asNeeded }) => asNeeded],
  ["wheezeDays", ({ wheeze }) => wheeze],
  ["csv.ill", ({ colds }) => ({ days: colds.of, said: colds.of, of: colds.of })],
];

function levelCell({ number }: Wording, level: Level | null) {
  if (!level) return markup`<td class="rating">–</td>`;
  const shade = BANDS.indexOf(bandOf(level.value));
  return markup`<td class="rating shade${shade}">${level.source === "estimate" && "≈"}${number(level.value, 1)}</td>`;
}

function monthRow({ levels }: Report, wording: Wording, columns: readonly Column[], month: Month) {
  const mean = month.meanSeverity.value;
  const cells = [
    markup`<td class="centre">${month.daysLogged}<span class="quiet">/${lengthOf(month.span)}</span></td>`,
    markup`<td>${mean === null ? "–" : markup`<b>${wording.number(mean, 1)}</b> ${meter(mean / 5, 34)}`}</td>`,
    columns.map(([, countOf]) => markup`<td class="centre">${daysInShort(countOf(month))}</td>`),
    levels.map((type) => levelCell(wording, month.levels[type])),
  ];
  return markup`<tr><th>${wording.day(month.span.from, "monthYear")}</th>${cells}</tr>`;
}

export function monthsSection(report: Report, wording: Wording): Section {
  const { t } = wording;
  const columns = COUNTS.filter(([, countOf]) => countOf(report.figures).days > 0);
  const counts = columns.map(([heading]) => heading);
  const labels = ["daysLogged", "meanSeverity", ...counts, ...report.levels.map((type) => `months.${type}`)];
  const widths = [
    74,
    52,
    0,
    ...counts.map(() => COUNT_WIDTH),
    ...report.levels.map((type) => (type === "mould" ? 53 : 46)),
  ];
  const head = [
    markup`<th style="height:${HEAD_HEIGHT}px">${t("months.month")}</th>`,
    labels.map((key) => markup`<th class="stacked">${t(key)}</th>`),
  ];
  const listed = lengthOf(report.period) > 31 ? monthsOf(report) : [];
  return {
    title: t("months.title"),
    aside: t("months.key"),
    rows: listed.map((addUp) => ({ height: ROW_HEIGHT, draw: () => monthRow(report, wording, columns, addUp()) })),
    frame: (rows) => table(widths, head, rows),
    frameHeight: HEAD_HEIGHT,
  };
}
