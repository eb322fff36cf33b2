/** The room that the chart library leaves around the bars, when the axis has one-digit labels. It has no way to ask for it. */
export const PLOT_MARGIN = { top: 18, right: 14, bottom: 34, left: 24.7 };
const [GAP_BETWEEN, GAP_AT_END] = [0.12, 0.08];

/** Where the bars of a plot lie, for whatever is drawn over them. */
export function plotFrame(width: number, height: number, count: number) {
  const { top, left } = PLOT_MARGIN;
  const [right, baseline] = [width - PLOT_MARGIN.right, height - PLOT_MARGIN.bottom];
  const pitch = (right - left) / (count - GAP_BETWEEN + 2 * GAP_AT_END);
  const firstMiddle = left + pitch * (GAP_AT_END + (1 - GAP_BETWEEN) / 2);
  return {
    width,
    height,
    right,
    baseline,
    pitch,
    middleOf: (index: number) => firstMiddle + pitch * index,
    /** `share` is 0 at the baseline and 1 at the top. */
    heightAt: (share: number) => baseline - share * (baseline - top),
    indexAt: (x: number) => Math.min(count - 1, Math.max(0, Math.round((x - firstMiddle) / pitch))),
  };
}

export type PlotFrame = ReturnType<typeof plotFrame>;
