import { yearsOn } from "../../analysis/tally";
import type { DaySpan } from "../../severity-series";
import { had, RESCUE_KINDS, tookKind } from "../days";
import type { Report } from "../model";
import { lengthOf, overlap } from "../period";
import type { Wording } from "../wording";
import { slotsOf } from "./chart-slots";
import type { Lane } from "./lane";
import { levelLane } from "./level-lane";
import { answerLane, treatmentLane } from "./mark-lanes";
import { markup } from "./markup";
import { severityLane } from "./severity-lanes";
import { CONTENT_WIDTH, LABEL_WIDTH } from "./styles";
import { ticksOf, type TimeAxis, timeAxis } from "./time-axis";

/** For the last tick's label. */
const RIGHT_MARGIN = 20;
const AXIS_HEIGHT = 13;

/** Past this, a day is thinner than a printer's line: page one then shows weeks, and each year gets a daily chart. */
export const isDrawnByWeek = (period: DaySpan) => lengthOf(period) > 400;

export const axisOf = (period: DaySpan) => timeAxis(period, LABEL_WIDTH, CONTENT_WIDTH - RIGHT_MARGIN);

/** Every lane that has something to show on `axis`. */
export function lanesOf(report: Report, wording: Wording, axis: TimeAxis) {
  const { t } = wording;
  const weeks = isDrawnByWeek(axis.period) ? report.pattern.weeks : undefined;
  const days = slotsOf(report.days, ({ day }) => day, axis, weeks);
  const conditions = slotsOf([...report.conditions.values()], ({ date }) => date, axis, weeks);
  const withTwins = report.daysBefore.filter(({ day }) => !day.endsWith("-02-29"));
  const daysBefore = slotsOf(withTwins, ({ day }) => yearsOn(day, 1), axis);
  const levels = (stated: boolean) =>
    report.levels
      .filter((type) => report.sensitivities.includes(type) === stated)
      .flatMap((type) => levelLane(type, stated, conditions, axis, wording).map((lane) => ({ ...lane, type })));
  return {
    severity: severityLane(`${t("severity")} 0–5`, "ink", days, axis),
    yearBefore: daysBefore.length > 0 ? [severityLane(t("yearBefore"), "measured", daysBefore, axis)] : [],
    marks: [
      ...answerLane(t("csv.ill"), ({ ill }) => ill, days, axis),
      ...answerLane(t("common:symptom.wheeze"), had("wheeze"), days, axis),
      ...RESCUE_KINDS.flatMap((kind) => answerLane(t(`common:medicineKind.${kind}`), tookKind(kind), days, axis)),
    ],
    asNeeded: answerLane(t("asNeeded"), ({ asNeeded }) => asNeeded, days, axis),
    treatments: report.treatments.regular.map((treatment) => treatmentLane(treatment, days, axis)),
    statedLevels: levels(true),
    otherLevels: levels(false),
  };
}

const sumOf = (lanes: readonly Lane[], end: 0 | 1) => lanes.reduce((sum, { heights }) => sum + heights[end], 0);

/** How far the lanes can grow in `room`: 0 at their least heights, 1 at their most, and below 0 if they do not fit. */
export const growthIn = (room: number, lanes: readonly Lane[]) =>
  (room - AXIS_HEIGHT - sumOf(lanes, 0)) / (sumOf(lanes, 1) - sumOf(lanes, 0));

interface Layout {
  axis: TimeAxis;
  lanes: readonly Lane[];
  title: string;
  /** In pixels. */
  room: number;
}

/** The lanes, one above the other on one time axis. */
export function chart({ period }: Report, wording: Wording, { axis, lanes, title, room }: Layout) {
  const growth = Math.min(1, Math.max(0, growthIn(room, lanes)));
  let bottom = 0;
  const drawn = lanes.map(({ heights: [least, most], draw }) => {
    const height = Math.floor(least + growth * (most - least));
    bottom += height;
    return markup`<g transform="translate(0 ${bottom})">${draw(height)}<path class="base" d="M${axis.left} 0H${axis.right}"/></g>`;
  });
  const height = bottom + AXIS_HEIGHT;
  const ticks = ticksOf(axis, wording).map(({ x, label, centred }) => [
    !centred && markup`<path class="grid" d="M${x} 6V${bottom + (label ? 11 : 0)}"/>`,
    label &&
      markup`<text class="tick" x="${centred ? x : x + 2.5}" y="${height - 3}" text-anchor="${centred ? "middle" : "start"}">${label}</text>`,
  ]);
  const covered = overlap(axis.period, period);
  const wash = (from: number, to: number) =>
    to - from > 0.01 && markup`<path class="outside" d="M${from} 6H${to}V${bottom}H${from}z"/>`;
  const outside = [wash(axis.left, axis.x(covered.from)), wash(axis.x(covered.to) + axis.dayWidth, axis.right)];
  return markup`<svg role="img" aria-label="${title}" width="${CONTENT_WIDTH}" height="${height}">${outside}${ticks}${drawn}</svg>`;
}
