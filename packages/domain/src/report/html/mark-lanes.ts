import type { DiaryDay } from "../../diary-days";
import type { Answer } from "../figures";
import type { Report } from "../model";
import type { Wording } from "../wording";
import { bar, disc, type Slot, THIN } from "./chart-slots";
import { emptyLane, label, type Lane, MARK_HEIGHTS, nameAndKind, NAMED_HEIGHTS, path, total } from "./lane";
import { markup } from "./markup";
import type { TimeAxis } from "./time-axis";

/** A dot for a yes. Where days are too thin for dots, a bar that grows with its week's days. */
function yesMarks(slots: Slot<DiaryDay>[], axis: TimeAxis, answerOf: Answer, middle: number) {
  const marks = slots.map((slot) => {
    const share = slot.items.filter(answerOf).length / Math.round(slot.width / axis.dayWidth);
    if (share === 0) return "";
    return axis.dayWidth >= THIN ? disc(slot, middle, 2.8) : bar(slot, middle + 3, 2 + 4 * share);
  });
  return path("ink", marks.join(""));
}

/** Marks each yes and each no. A day that does not say stays blank, like one without an entry. */
export function answerLane(
  name: string,
  answerOf: Answer,
  slots: Slot<DiaryDay>[],
  axis: TimeAxis,
  { t }: Wording,
  days?: number,
): Lane {
  const saying = slots.filter(({ items }) => items.some((day) => answerOf(day) !== null));
  if (saying.length === 0) return emptyLane(name, t("notRecorded"), axis);
  const noes = saying.filter(({ items }) => !items.some(answerOf));
  return {
    heights: MARK_HEIGHTS,
    draw: (height) => [
      label(name, height),
      path("no", noes.map((slot) => bar(slot, 0.5 - height / 2, 1)).join("")),
      yesMarks(saying, axis, answerOf, -height / 2),
      days !== undefined && total(axis, -height / 2, days),
    ],
  };
}

export const medicineLane = (
  { medicine, days }: Report["medicines"][number],
  slots: Slot<DiaryDay>[],
  axis: TimeAxis,
  { t }: Wording,
): Lane => ({
  heights: NAMED_HEIGHTS,
  draw: (height) => [
    nameAndKind(
      medicine.name,
      t(`common:medicineKind.${medicine.kind}`),
      height,
      medicine.courses.length > 0 ? t("daily") : "",
    ),
    yesMarks(slots, axis, ({ medicineIds }) => medicineIds.includes(medicine.id), -4.2),
    total(axis, -5, days),
  ],
});

/** A band over the remedy's days, with a post where it began or ended within the period. */
export function remedyLane(remedy: Report["remedies"][number], axis: TimeAxis, { t }: Wording): Lane {
  const [start, end] = [axis.x(remedy.span.from), axis.x(remedy.span.to) + axis.dayWidth];
  const post = (x: number) => markup`<rect class="ink" x="${x}" y="-8" width="1.5" height="7"/>`;
  return {
    heights: NAMED_HEIGHTS,
    draw: (height) => [
      nameAndKind(remedy.label, t("remedies.one"), height),
      markup`<rect class="measured" x="${start}" y="-6" width="${end - start}" height="3"/>`,
      remedy.from === remedy.span.from && post(start),
      remedy.until === remedy.span.to && post(end - 1.5),
    ],
  };
}
