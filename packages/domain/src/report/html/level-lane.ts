import type { Conditions } from "../../records";
import type { Sensitivity, Source } from "../../vocabulary";
import { meanLevel } from "../levels";
import type { Wording } from "../wording";
import { bar, line, type Slot } from "./chart-slots";
import { guide, label, type Lane, path } from "./lane";
import { markup } from "./markup";
import type { TimeAxis } from "./time-axis";

const HIGH_LEVEL = 6;
/** Days this wide have room for their level as a number. */
const NUMBERED_WIDTH = 36;
const NUMBER_HEIGHT = 8;

export function levelLane(
  type: Sensitivity,
  isStated: boolean,
  slots: Slot<Conditions>[],
  axis: TimeAxis,
  { t, number }: Wording,
): Lane[] {
  const name = t(`level.${type}`);
  const levels = slots.flatMap((slot) => {
    const level = meanLevel(slot.items, type);
    return level ? { slot, value: level.value, source: level.source ?? "forecast" } : [];
  });

  function draw(height: number) {
    const numbered = axis.dayWidth >= NUMBERED_WIDTH && height >= 22;
    const step = (height - 2 - (numbered ? NUMBER_HEIGHT : 0)) / 10;
    // A level of 0 keeps a sliver, to tell it from a day without data.
    const tops = levels.map((level) => ({ ...level, y: -Math.max(0.7, level.value * step) }));
    const from = (source: Source) => tops.filter((level) => level.source === source);
    const bars = (source: Source) => from(source).map(({ slot, y }) => bar(slot, 0, -y));
    return [
      label(name, height, isStated),
      guide(axis, -HIGH_LEVEL * step, HIGH_LEVEL),
      path("measured", bars("measured").join("")),
      path("forecast", bars("forecast").join("")),
      path("estimate", line(from("estimate"))),
      numbered &&
        tops.map(
          ({ slot, y, value }) =>
            markup`<text class="figure" x="${slot.x + slot.width / 2}" y="${y - 2}">${number(value, 1)}</text>`,
        ),
    ];
  }
  return levels.length > 0 ? [{ heights: [13, 30], draw }] : [];
}
