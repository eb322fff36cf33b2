import type { Answer, ReportDay } from "../days";
import { lengthOf } from "../period";
import type { Treatment } from "../treatments";
import { ownWords } from "../wording";
import { bar, disc, type Slot, THIN } from "./chart-slots";
import { label, type Lane, MARK_HEIGHTS, path } from "./lane";
import { clipped } from "./line-count";
import { markup } from "./markup";
import { LABEL_WIDTH } from "./styles";
import type { TimeAxis } from "./time-axis";

/** Lanes are named in type of 10 px. */
const fitted = (name: string) => clipped(name, LABEL_WIDTH / 10);

/** A dot for a yes. Where days are too thin for dots, a bar that grows with its week's days. */
function yesMarks(slots: Slot<ReportDay>[], axis: TimeAxis, answerOf: Answer, middle: number) {
  const marks = slots.map((slot) => {
    const share = slot.items.filter(answerOf).length / Math.round(slot.width / axis.dayWidth);
    if (share === 0) return "";
    return axis.dayWidth >= THIN ? disc(slot, middle, 2.8) : bar(slot, middle + 3, 2 + 4 * share);
  });
  return path("ink", marks.join(""));
}

/** A lane for something that happened on some of the days; none if it never did. */
export function answerLane(name: string, answerOf: Answer, slots: Slot<ReportDay>[], axis: TimeAxis): Lane[] {
  if (!slots.some(({ items }) => items.some(answerOf))) return [];
  return [
    {
      heights: MARK_HEIGHTS,
      draw: (height) => [label(fitted(name), height), yesMarks(slots, axis, answerOf, -height / 2)],
    },
  ];
}

/** A band over the treatment's days, and on it those on which it was taken. The table above has its whole name. */
export const treatmentLane = (
  { name, medicine, spans }: Treatment,
  slots: Slot<ReportDay>[],
  axis: TimeAxis,
): Lane => ({
  heights: MARK_HEIGHTS,
  draw(height) {
    const bands = spans.map(
      (span) =>
        markup`<rect class="pale" x="${axis.x(span.from)}" y="${-height / 2 - 4}" width="${lengthOf(span) * axis.dayWidth}" height="8"/>`,
    );
    const taken = medicine && yesMarks(slots, axis, (day) => day.taken.includes(medicine), -height / 2);
    return [label(fitted(ownWords(name)), height), bands, taken];
  },
});
