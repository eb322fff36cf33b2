import type { DiaryDay } from "../../diary-days";
import { SEVERITIES } from "../../vocabulary";
import { type Figures, meanOf } from "../figures";
import { lengthOf } from "../period";
import type { Week } from "../weeks";
import type { Wording } from "../wording";
import { bar, type Slot, THIN } from "./chart-slots";
import { guide, label, type Lane, path, total } from "./lane";
import { markup } from "./markup";
import type { TimeAxis } from "./time-axis";

function severityBars(slots: Slot<DiaryDay>[], axis: TimeAxis, step: number, style: string) {
  const measured = slots.map((slot) => {
    const severities = slot.items.map(({ severity }) => severity);
    return { slot, mean: meanOf(severities) ?? 0, worst: Math.max(...severities) };
  });
  const bars = (heightOf: (slot: (typeof measured)[number]) => number) =>
    measured.map((one) => bar(one.slot, 0, heightOf(one))).join("");
  const [worst, means] = [bars((one) => (one.worst > one.mean ? one.worst * step : 0)), bars((one) => one.mean * step)];
  // A day without symptoms must not look like a day without an entry.
  const zeros = bars((one) => (one.worst === 0 ? Math.min(2.5, step / 3) : 0));
  return [path("pale", worst), path(style, means), path(axis.dayWidth < THIN ? style : "zero", zeros)];
}

export const severityLane = (
  slots: Slot<DiaryDay>[],
  axis: TimeAxis,
  { t }: Wording,
  totals?: Figures["daysAtSeverity"],
): Lane => ({
  heights: [56, 160],
  draw(height) {
    const step = (height - 6) / 5;
    return [
      label(`${t("severity")} 0–5`, height, true),
      SEVERITIES.map((level) => [
        guide(axis, -level * step, level),
        totals && total(axis, -level * step, totals[level]),
      ]),
      severityBars(slots, axis, step, "ink"),
    ];
  },
});

export const yearBeforeLane = (slots: Slot<DiaryDay>[], axis: TimeAxis, { t }: Wording): Lane => ({
  heights: [24, 60],
  draw: (height) => [
    label(t("yearBefore"), height),
    guide(axis, 7 - height, 5),
    severityBars(slots, axis, (height - 7) / 5, "measured"),
  ],
});

/** Each week's symptom days as a number where there is room, else as a bar. Frequent weeks are dark, so runs show. */
export function weekLane(weeks: readonly Week[], axis: TimeAxis, { t }: Wording): Lane {
  const numbered = 7 * axis.dayWidth >= 9;
  function mark(week: Week, height: number) {
    const { symptomDays, isFrequent, daysLogged } = week;
    const [x, width] = [axis.x(week.from), lengthOf(week) * axis.dayWidth];
    if (daysLogged === 0 || lengthOf(week) < 7 || (isFrequent === null && !numbered)) return null;
    if (!numbered) return path(isFrequent ? "dark" : "pale", bar({ x, width, items: [] }, 0, 1 + 1.6 * symptomDays));
    const count = isFrequent === null ? "?" : `${symptomDays}${daysLogged < 7 && width >= 16 ? "+" : ""}`;
    return [
      isFrequent !== null &&
        markup`<rect class="${isFrequent ? "dark" : "faint"}" x="${x + 0.4}" y="${1.5 - height}" width="${width - 0.8}" height="${height - 3}"/>`,
      markup`<text class="figure ${isFrequent && "reversed strong"}" x="${x + width / 2}" y="${3 - height / 2}">${count}</text>`,
    ];
  }
  return {
    heights: [15, 19],
    draw: (height) => [label(t("chart.perWeek"), height - 3), weeks.map((week) => mark(week, height))],
  };
}
