import type { DaySpan } from "../../severity-series";
import type { Sensitivity, Source } from "../../vocabulary";
import type { Report } from "../model";
import type { Wording } from "../wording";
import { axisOf, isDrawnByWeek } from "./chart";
import { THIN } from "./chart-slots";
import { lineCount } from "./line-count";
import { markup } from "./markup";
import type { Row } from "./parts";
import { CONTENT_WIDTH, FINE } from "./styles";

const SWATCHES = {
  bar: "M0 8V0h9V8z",
  stub: "M0 8V5.5h9V8z",
  band: "M0 6.5V2.5h9v4z",
  line: "M0 4.5h9",
};

type Key = [text: string, style?: string, shape?: keyof typeof SWATCHES];

/** Names only the marks that a chart over `drawn` uses. */
export function legend(
  report: Report,
  { t }: Wording,
  drawn: DaySpan,
  levels: readonly Sensitivity[],
  hasTreatments = false,
): Row {
  const { sources, figures, sensitivities, period } = report;
  const byWeek = isDrawnByWeek(drawn);
  const thin = axisOf(drawn).dayWidth < THIN;
  const dustMite = levels.includes("dustMite");
  const pollen = levels.length > Number(dustMite);
  const source = (kind: Source, shape: keyof typeof SWATCHES): Key | false =>
    ((pollen && sources.pollen[kind] > 0) || (dustMite && sources.dustMite[kind] > 0)) && [
      `chart.${kind}`,
      kind,
      shape,
    ];

  const candidates: (Key | false)[] = [
    [byWeek ? "chart.weekMean" : "chart.dayWorst", "ink", "bar"],
    byWeek && ["chart.weekWorst", "pale", "bar"],
    !byWeek && figures.daysAtSeverity[0] > 0 && ["chart.zero", thin ? "ink" : "zero", "stub"],
    !byWeek && figures.colds.of > 0 && ["csv.ill", "pale", "bar"],
    hasTreatments && ["chart.inUse", "pale", "band"],
    ["chart.blank"],
    levels.length > 0 && ["chart.scale"],
    source("measured", "bar"),
    source("forecast", "bar"),
    source("estimate", "line"),
    levels.some((type) => !sensitivities.includes(type)) && ["chart.stated"],
    drawn !== period && ["chart.outside", "outside", "bar"],
  ];
  const keys = candidates.filter((key) => key !== false);
  // Each key stays whole, and its swatch and gap are about as wide as these letters.
  const words = keys.map(([text, style]) => `${style ? "WW" : "n"}${t(text).replaceAll(" ", "\u00a0")}`);
  const drawKey = ([text, style, shape]: Key) =>
    markup`<span>${shape && markup`<svg width="9" height="8"><path class="${style}" d="${SWATCHES[shape]}"/></svg>`}${t(text)}</span>`;
  return {
    height: 2 + FINE.line * lineCount(words.join(" "), CONTENT_WIDTH / FINE.size),
    draw: () => markup`<p class="legend fine quiet">${keys.map(drawKey)}</p>`,
  };
}
