import type { Source } from "../../vocabulary";
import type { Report } from "../model";
import type { Period } from "../period";
import type { Wording } from "../wording";
import { axisOf, isDrawnByWeek } from "./chart";
import { THIN } from "./chart-slots";
import { markup } from "./markup";

const SWATCHES = { bar: "M0 8V0h9V8z", stub: "M0 8V5.5h9V8z", dash: "M0 5V4h9V5z", line: "M0 4.5h9" };

/** Names only the marks that a chart over `drawn` uses. */
export function legend({ sources, figures, sensitivities, period }: Report, { t }: Wording, drawn: Period) {
  const byWeek = isDrawnByWeek(drawn);
  const thin = axisOf(drawn).dayWidth < THIN;
  const partlyKnown = [figures.daysRated, figures.daysMedicationKnown].some(
    (days) => days > 0 && days < figures.daysLogged,
  );
  const key = (style: string, shape: keyof typeof SWATCHES, text: string) =>
    markup`<span><svg width="9" height="8"><path class="${style}" d="${SWATCHES[shape]}"/></svg>${t(`chart.${text}`)}</span>`;
  const source = (kind: Source, shape: keyof typeof SWATCHES) =>
    sources.pollen[kind] + sources.dustMite[kind] > 0 && key(kind, shape, kind);

  const keys = [
    key("ink", "bar", byWeek ? "weekMean" : "dayWorst"),
    byWeek && key("pale", "bar", "weekWorst"),
    !byWeek && figures.daysAtSeverity[0] > 0 && key(thin ? "ink" : "zero", "stub", "zero"),
    markup`<span>${t("chart.blank")}</span>`,
    !thin && partlyKnown && key("unknown", "dash", "unknown"),
    source("measured", "bar"),
    source("forecast", "bar"),
    source("estimate", "line"),
    sensitivities.length > 0 && markup`<span>${t("chart.stated")}</span>`,
    drawn !== period && key("outside", "bar", "outside"),
  ];
  return markup`<p class="legend">${keys}</p>`;
}
