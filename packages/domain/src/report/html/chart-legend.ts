import type { Source } from "../../vocabulary";
import type { Report } from "../model";
import type { Period } from "../period";
import type { Wording } from "../wording";
import { axisOf, isDrawnByWeek } from "./chart";
import { THIN } from "./chart-slots";
import { lineCount } from "./line-count";
import { markup } from "./markup";
import type { Row } from "./pagination";
import { CONTENT_WIDTH, FINE } from "./styles";

const SWATCHES = {
  bar: "M0 8V0h9V8z",
  stub: "M0 8V5.5h9V8z",
  dot: "M2 4.5a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0z",
  dash: "M1 5V4h7V5z",
  line: "M0 4.5h9",
};

type Key = [text: string, style?: string, shape?: keyof typeof SWATCHES];

/** Names only the marks that a chart over `drawn` uses. */
export function legend({ sources, figures, sensitivities, period }: Report, { t }: Wording, drawn: Period): Row {
  const byWeek = isDrawnByWeek(drawn);
  const thin = axisOf(drawn).dayWidth < THIN;
  const answers = [figures.affected, figures.symptoms.wheeze, figures.medication];
  const source = (kind: Source, shape: keyof typeof SWATCHES): Key | false =>
    sources.pollen[kind] + sources.dustMite[kind] > 0 && [`chart.${kind}`, kind, shape];

  const candidates: (Key | false)[] = [
    [byWeek ? "chart.weekMean" : "chart.dayWorst", "ink", "bar"],
    byWeek && ["chart.weekWorst", "pale", "bar"],
    !byWeek && figures.daysAtSeverity[0] > 0 && ["chart.zero", thin ? "ink" : "zero", "stub"],
    !thin && answers.some(({ days }) => days > 0) && ["yes", "ink", "dot"],
    answers.some(({ days, of }) => days < of) && ["no", "no", "dash"],
    ["chart.blank"],
    ["chart.scale"],
    source("measured", "bar"),
    source("forecast", "bar"),
    source("estimate", "line"),
    sensitivities.length > 0 && ["chart.stated"],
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
