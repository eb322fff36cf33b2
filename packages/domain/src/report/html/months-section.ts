import { bandOf } from "../../scores";
import { BANDS, SENSITIVITIES } from "../../vocabulary";
import type { Tally } from "../figures";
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
const COUNTS = ["worstSeverity", "symptomDays", "affectedDays", "medicationDays", "wheezeDays"];
const WIDTHS = [74, 52, 0, ...COUNTS.map(() => 55), ...SENSITIVITIES.map((type) => (type === "mould" ? 53 : 46))];

function levelCell({ number }: Wording, level: Level | null) {
  if (!level) return markup`<td class="rating">–</td>`;
  const shade = BANDS.indexOf(bandOf(level.value));
  return markup`<td class="rating shade${shade}">${level.source === "estimate" && "≈"}${number(level.value, 1)}</td>`;
}

const tallyCell = ({ days, of }: Tally) =>
  markup`<td class="centre">${of === 0 ? "–" : markup`${days}<span class="quiet">/${of}</span>`}</td>`;

function monthRow(wording: Wording, month: Month) {
  const mean = month.meanSeverity.value;
  const cells = [
    tallyCell({ days: month.daysLogged, of: lengthOf(month.span) }),
    markup`<td>${mean === null ? "–" : markup`<b>${wording.number(mean, 1)}</b> ${meter(mean / 5, 34)}`}</td>`,
    markup`<td class="centre">${month.worstSeverity}</td>`,
    [month.symptomDays, month.affected, month.medication, month.symptoms.wheeze].map(tallyCell),
    SENSITIVITIES.map((type) => levelCell(wording, month.levels[type])),
  ];
  return markup`<tr><th>${wording.day(month.span.from, "monthYear")}</th>${cells}</tr>`;
}

export function monthsSection(report: Report, wording: Wording): Section {
  const { t } = wording;
  const labels = ["daysLogged", "meanSeverity", ...COUNTS, ...SENSITIVITIES.map((type) => `months.${type}`)];
  const head = [
    markup`<th style="height:${HEAD_HEIGHT}px">${t("months.month")}</th>`,
    labels.map((key) => markup`<th class="stacked">${t(key)}</th>`),
  ];
  const listed = lengthOf(report.period) > 31 ? monthsOf(report) : [];
  return {
    title: t("months.title"),
    aside: t("months.key"),
    rows: listed.map((addUp) => ({ height: ROW_HEIGHT, draw: () => monthRow(wording, addUp()) })),
    frame: (rows) => table(WIDTHS, head, rows),
    frameHeight: HEAD_HEIGHT,
  };
}
