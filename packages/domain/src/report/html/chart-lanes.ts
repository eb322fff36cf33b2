import type { DiaryDay } from "../../diary-days";
import type { Conditions } from "../../records";
import { SEVERITIES, type Sensitivity, type Source } from "../../vocabulary";
import { meanOf } from "../figures";
import { meanLevel } from "../model";
import { lengthOf } from "../period";
import { FREQUENT_DAYS, type Week } from "../weeks";
import type { Wording } from "../wording";
import { bar, disc, line, type Slot, THIN } from "./chart-slots";
import { type Content, markup } from "./markup";
import type { TimeAxis } from "./time-axis";

/** One strip of the chart. It draws upwards from y = 0. */
export interface Lane {
  label: string;
  strong?: boolean;
  height: number;
  drawing: Content;
}

const MARK_HEIGHT = 14;
const HIGH_LEVEL = 6;
/** Days this wide have room for their level as a number. */
const NUMBERED_WIDTH = 36;
const NUMBER_HEIGHT = 8;

const path = (style: string, data: string) => data && markup`<path class="${style}" d="${data}"/>`;

const guide = ({ left, right }: TimeAxis, y: number, label: string | number) =>
  markup`<path class="grid" d="M${left} ${y}H${right}"/><text class="tick" x="${right + 4}" y="${y + 3}">${label}</text>`;

const remark = ({ left }: TimeAxis, text: string) => markup`<text class="tick" x="${left + 3}" y="-3">${text}</text>`;

export function severityLane(slots: Slot<DiaryDay>[], axis: TimeAxis, height: number, { t }: Wording): Lane {
  const step = (height - 6) / 5;
  const measured = slots.map((slot) => {
    const severities = slot.items.map(({ severity }) => severity);
    return { slot, mean: meanOf(severities) ?? 0, worst: Math.max(...severities) };
  });
  const bars = (heightOf: (slot: (typeof measured)[number]) => number) =>
    measured.map((one) => bar(one.slot, 0, heightOf(one))).join("");
  const drawing = [
    SEVERITIES.map((level) => guide(axis, -level * step, level)),
    path(
      "pale",
      bars(({ mean, worst }) => (worst > mean ? worst * step : 0)),
    ),
    path(
      "ink",
      bars(({ mean }) => mean * step),
    ),
    // A day without symptoms must not look like a day without an entry.
    path(
      axis.dayWidth < THIN ? "ink" : "zero",
      bars(({ worst }) => (worst === 0 ? 2.5 : 0)),
    ),
  ];
  return { label: `${t("severity")} 0–5`, strong: true, height, drawing };
}

/** Marks the days on which `happened` is true; null is a day that does not say. A week's mark grows with its days. */
export function markLane(
  label: string,
  slots: Slot<DiaryDay>[],
  axis: TimeAxis,
  happened: (day: DiaryDay) => boolean | null,
  { t }: Wording,
): Lane {
  const silent = slots.filter(({ items }) => items.every((day) => happened(day) === null));
  if (silent.length === slots.length) return { label, height: MARK_HEIGHT, drawing: remark(axis, t("notRecorded")) };

  const dashes = axis.dayWidth < THIN ? [] : silent.map((slot) => bar(slot, -MARK_HEIGHT / 2 + 0.5, 1));
  const marks = slots.map((slot) => {
    const share = slot.items.filter(happened).length / Math.round(slot.width / axis.dayWidth);
    if (share === 0) return "";
    return axis.dayWidth >= THIN ? disc(slot, -MARK_HEIGHT / 2, 3) : bar(slot, -2.5, 2 + 5.5 * share);
  });
  return { label, height: MARK_HEIGHT, drawing: [path("ink", marks.join("")), path("unknown", dashes.join(""))] };
}

/** Each week's symptom days as a number where there is room, else as a bar. Frequent weeks are dark, so runs show. */
export function weekLane(weeks: readonly Week[], axis: TimeAxis, { t }: Wording): Lane {
  const numbered = 7 * axis.dayWidth >= 9;
  const drawing = weeks.map((week) => {
    if (week.symptomDays === null) return null;
    const [x, width] = [axis.x(week.from), lengthOf(week) * axis.dayWidth];
    const frequent = week.symptomDays >= FREQUENT_DAYS;
    if (!numbered) return path(frequent ? "dark" : "pale", bar({ x, width, items: [] }, 0, 2 * week.symptomDays));
    const count = markup`<text class="figure ${frequent && "reversed strong"}" x="${x + width / 2}" y="-4.7">${week.symptomDays}</text>`;
    return markup`<rect class="${frequent ? "dark" : "faint"}" x="${x + 0.4}" y="-14" width="${width - 0.8}" height="12.5"/>${width >= 5.5 && count}`;
  });
  return { label: t("chart.perWeek"), height: 17, drawing };
}

export function levelLane(
  type: Sensitivity,
  slots: Slot<Conditions>[],
  axis: TimeAxis,
  height: number,
  { t, number }: Wording,
): Lane {
  const label = t(`level.${type}`);
  const numbered = axis.dayWidth >= NUMBERED_WIDTH;
  const step = (height - 3 - (numbered ? NUMBER_HEIGHT : 0)) / 10;
  const levels = slots.flatMap((slot) => {
    const level = meanLevel(slot.items, type);
    // A level of 0 keeps a sliver, to tell it from a day without data.
    return level
      ? { slot, value: level.value, source: level.source ?? "forecast", height: Math.max(0.7, level.value * step) }
      : [];
  });
  if (levels.length === 0) return { label, height: MARK_HEIGHT, drawing: remark(axis, t("source.none")) };

  const from = (source: Source) => levels.filter((level) => level.source === source);
  const bars = (source: Source) =>
    path(
      source,
      from(source)
        .map((level) => bar(level.slot, 0, level.height))
        .join(""),
    );
  const estimates = line(from("estimate").map((level) => ({ slot: level.slot, y: -level.height })));
  const drawing = [
    guide(axis, -HIGH_LEVEL * step, HIGH_LEVEL),
    bars("measured"),
    bars("forecast"),
    path("estimate", estimates),
    numbered &&
      levels.map(
        (level) =>
          markup`<text class="figure" x="${level.slot.x + level.slot.width / 2}" y="${-level.height - 2}">${number(level.value, 1)}</text>`,
      ),
  ];
  return { label, height, drawing };
}
