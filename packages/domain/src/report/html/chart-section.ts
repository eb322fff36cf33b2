import type { Report } from "../model";
import type { Wording } from "../wording";
import { axisOf, chart, growthIn, isDrawnByWeek, lanesOf } from "./chart";
import { legend } from "./chart-legend";
import { markup } from "./markup";
import type { Shown } from "./shown";

/** The chart of the report's own period. Its lanes are worked out once, and laid out for each `shown` that is tried. */
export function periodChart(report: Report, wording: Wording) {
  const axis = axisOf(report.period);
  const all = lanesOf(report, wording, axis);
  const title = wording.t(isDrawnByWeek(report.period) ? "chart.weekly" : "chart.daily");

  /** `height` is for the lanes and their legend. */
  function layOut(shown: Shown, height: number) {
    const treatments = all.treatments.slice(0, shown.lanes);
    const levels = [...all.statedLevels.slice(0, shown.levels), ...(shown.otherLevels ? all.otherLevels : [])];
    const lanes = [
      ...(shown.yearBefore ? all.yearBefore : []),
      all.severity,
      ...all.marks,
      ...(shown.lanes > 0 ? all.asNeeded : []),
      ...treatments,
      ...levels,
    ];
    const key = legend(
      report,
      wording,
      report.period,
      levels.map(({ type }) => type),
      treatments.length > 0,
    );
    const room = height - key.height;
    return {
      growth: growthIn(room, lanes),
      draw: () => markup`${chart(report, wording, { axis, lanes, title, room })}${key.draw()}`,
    };
  }
  return { title, layOut };
}
