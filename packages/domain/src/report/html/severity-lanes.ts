import type { ReportDay } from "../days";
import { withoutColds } from "../figures";
import { meanOf } from "../lists";
import { bar, type Slot, THIN } from "./chart-slots";
import { guide, label, type Lane, path } from "./lane";
import type { TimeAxis } from "./time-axis";

/** A cold joins no mean, so its bar is pale from top to bottom. */
function severityBars(slots: Slot<ReportDay>[], axis: TimeAxis, step: number, style: string) {
  const measured = slots.map((slot) => {
    const well = withoutColds(slot.items);
    const severities = (well.length > 0 ? well : slot.items).map(({ severity }) => severity);
    return { slot, mean: well.length > 0 ? (meanOf(severities) ?? 0) : 0, worst: Math.max(...severities) };
  });
  const bars = (heightOf: (slot: (typeof measured)[number]) => number) =>
    measured.map((one) => bar(one.slot, 0, heightOf(one))).join("");
  const [worst, means] = [bars((one) => (one.worst > one.mean ? one.worst * step : 0)), bars((one) => one.mean * step)];
  // A day without symptoms must not look like a day without an entry.
  const zeros = bars((one) => (one.worst === 0 ? Math.min(2.5, step / 3) : 0));
  return [path("pale", worst), path(style, means), path(axis.dayWidth < THIN ? style : "zero", zeros)];
}

/** The year before has the same heights, or it would look the milder one. */
export const severityLane = (
  name: string,
  style: "ink" | "measured",
  slots: Slot<ReportDay>[],
  axis: TimeAxis,
): Lane => ({
  heights: [44, 110],
  draw(height) {
    const step = (height - 8) / 5;
    return [
      label(name, height, style === "ink"),
      [1, 3, 5].map((level) => guide(axis, -level * step, level)),
      severityBars(slots, axis, step, style),
    ];
  },
});
