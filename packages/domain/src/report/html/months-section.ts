import { bandOf } from "../../scores";
import { BANDS, SENSITIVITIES } from "../../vocabulary";
import type { Level, Month, Report } from "../model";
import { lengthOf } from "../period";
import type { Wording } from "../wording";
import { markup } from "./markup";
import type { Section } from "./pagination";
import { meter, table } from "./parts";
import { ROW_HEIGHT } from "./styles";

const HEAD_HEIGHT = 38;
const COUNTS = ["worstSeverity", "symptomDays", "medicationDays", "wheezeDays"];
const WIDTHS = [74, 54, 0, ...COUNTS.map(() => 58), ...SENSITIVITIES.map(() => 52)];

function levelCell({ number }: Wording, level: Level | null) {
  if (!level) return markup`<td class="rating">–</td>`;
  const shade = BANDS.indexOf(bandOf(level.value));
  return markup`<td class="rating shade${shade}">${level.source === "estimate" && "≈"}${number(level.value, 1)}</td>`;
}

function monthRow(wording: Wording, month: Month) {
  const counts = [
    month.worstSeverity,
    month.symptomDays,
    month.daysMedicationKnown > 0 ? month.medicationDays : "–",
    month.daysRated > 0 ? month.symptoms.wheeze.days : "–",
  ];
  return markup`<tr><th>${wording.day(month.span.from, "monthYear")}</th><td class="centre">${month.daysLogged}<span class="quiet">/${lengthOf(month.span)}</span></td><td><b>${wording.number(month.meanSeverity, 1)}</b> ${meter(month.meanSeverity / 5, 52)}</td>${counts.map((count) => markup`<td class="centre">${count}</td>`)}${SENSITIVITIES.map((type) => levelCell(wording, month.levels[type]))}</tr>`;
}

export function monthsSection({ months, period }: Report, wording: Wording): Section {
  const { t } = wording;
  const labels = ["daysLogged", "meanSeverity", ...COUNTS, ...SENSITIVITIES.map((type) => `months.${type}`)];
  const head = [
    markup`<th style="height:${HEAD_HEIGHT}px">${t("months.month")}</th>`,
    labels.map((key) => markup`<th class="stacked">${t(key)}</th>`),
  ];
  const listed = lengthOf(period) > 31 ? months : [];
  return {
    title: t("months.title"),
    aside: t("months.key"),
    rows: listed.map((month) => ({ height: ROW_HEIGHT, draw: () => monthRow(wording, month) })),
    frame: (rows) => table(WIDTHS, head, rows),
    frameHeight: HEAD_HEIGHT,
  };
}
