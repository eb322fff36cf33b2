import type { Slots } from "@allergy-diary/domain";
import type { Formats } from "@allergy-diary/locales/formats";

interface Tick {
  index: number;
  label: string;
}

const CHARACTER_WIDTH = 6.4;
const LABEL_GAP = 6;
/** A longer chart names only its years. */
const MONTHS_NAMED = 23;

export const labelWidth = (label: string) => label.length * CHARACTER_WIDTH;

function candidatesOf({ step, slots }: Slots, { day }: Formats): Tick[] {
  const last = slots.length - 1;
  return slots.flatMap(({ from, to }, index) => {
    if (step === "day" && last < 8) return { index, label: day(from, "weekday") };
    if (step === "day") return (last - index) % 7 === 0 ? { index, label: day(from, "short") } : [];
    if (step === "month" && last < MONTHS_NAMED) return { index, label: day(from, "monthYear") };
    if (step === "month") return from.endsWith("-01-01") ? { index, label: day(from, "year") } : [];
    const beginsMonth = from.endsWith("-01") || from.slice(0, 7) !== to.slice(0, 7);
    return beginsMonth ? { index, label: day(to, "monthShort") } : [];
  });
}

/** The dates under a chart, evenly spaced back from its end, and as many as fit when its bars are `pitch` apart. */
export function dateTicks(slots: Slots, pitch: number, formats: Formats) {
  const ticks = candidatesOf(slots, formats);
  const [first, last] = [ticks[0], ticks.at(-1)];
  if (!first || !last || first === last) return ticks;
  const spacing = (pitch * (last.index - first.index)) / (ticks.length - 1);
  const every = Math.ceil((Math.max(...ticks.map(({ label }) => labelWidth(label))) + LABEL_GAP) / spacing);
  return ticks.filter((_, place) => (ticks.length - 1 - place) % every === 0);
}
