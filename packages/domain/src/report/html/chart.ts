import type { DiaryDay } from "../../diary-days";
import { SENSITIVITIES } from "../../vocabulary";
import type { Report } from "../model";
import { lengthOf, overlap, type Period } from "../period";
import type { Wording } from "../wording";
import { type Lane, levelLane, markLane, severityLane, weekLane } from "./chart-lanes";
import { slotsOf } from "./chart-slots";
import { markup } from "./markup";
import { CONTENT_WIDTH } from "./styles";
import { ticksOf, timeAxis } from "./time-axis";

const LABEL_WIDTH = 114;
const SCALE_WIDTH = 12;
const AXIS_HEIGHT = 14;
const GROUP_GAP = 5;

/** Past this, a day is thinner than a printer's line: page one then shows weeks, and each year gets a daily chart. */
export const isDrawnByWeek = (period: Period) => lengthOf(period) > 400;

export const axisOf = (period: Period) => timeAxis(period, LABEL_WIDTH, CONTENT_WIDTH - SCALE_WIDTH);

interface Layout {
  period: Period;
  title: string;
  /** Severity takes what the other lanes leave of this. */
  height: number;
  levelHeight: number;
  withWeeks: boolean;
}

const wheezed = ({ symptoms }: DiaryDay) => (Object.keys(symptoms).length === 0 ? null : Boolean(symptoms.wheeze));

/** Severity, medication, wheeze and each allergen's level, one above the other on one time axis. */
export function chart(report: Report, wording: Wording, { period, title, height, levelHeight, withWeeks }: Layout) {
  const { t } = wording;
  const axis = axisOf(period);
  const weeks = isDrawnByWeek(period) ? report.pattern.weeks : undefined;
  const days = slotsOf(report.days, ({ day }) => day, axis, weeks);
  const conditions = slotsOf([...report.conditions.values()], ({ date }) => date, axis, weeks);

  const marks = [
    markLane(t("medication"), days, axis, ({ medication }) => medication, wording),
    markLane(t("common:symptom.wheeze"), days, axis, wheezed, wording),
    ...(withWeeks ? [weekLane(report.pattern.weeks, axis, wording)] : []),
  ];
  const levels = SENSITIVITIES.map((type) => ({
    ...levelLane(type, conditions, axis, levelHeight, wording),
    strong: report.sensitivities.includes(type),
  }));
  const bottom = height - AXIS_HEIGHT;
  const taken = [...marks, ...levels].reduce((sum, lane) => sum + lane.height, GROUP_GAP);

  let base = 0;
  function place(lane: Lane) {
    base += lane.height + (lane === levels[0] ? GROUP_GAP : 0);
    return markup`<g transform="translate(0 ${base})"><text class="${lane.strong && "strong"}" y="${3.5 - lane.height / 2}">${lane.label}</text>${lane.drawing}<path class="base" d="M${axis.left} 0H${axis.right}"/></g>`;
  }
  const ticks = ticksOf(axis, wording).map(({ x, label, centred }) => [
    !centred && markup`<path class="grid" d="M${x} 6V${bottom + (label ? 11 : 0)}"/>`,
    label &&
      markup`<text class="tick" x="${centred ? x : x + 2.5}" y="${height - 3}" text-anchor="${centred ? "middle" : "start"}">${label}</text>`,
  ]);
  const covered = overlap(period, report.period);
  const wash = (from: number, to: number) =>
    to - from > 0.01 && markup`<path class="outside" d="M${from} 6H${to}V${bottom}H${from}z"/>`;
  const outside = [wash(axis.left, axis.x(covered.from)), wash(axis.x(covered.to) + axis.dayWidth, axis.right)];
  const lanes = [severityLane(days, axis, bottom - taken, wording), ...marks, ...levels].map(place);
  return markup`<svg role="img" aria-label="${title}" width="${CONTENT_WIDTH}" height="${height}">${outside}${ticks}${lanes}</svg>`;
}
