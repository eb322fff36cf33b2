import { type Day, daysBetween, SEVERITIES, type Slots } from "@allergy-diary/domain";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { useFormats } from "~/hooks/use-formats";
import { fonts, palette } from "~/styles/tokens";
import { dateTicks, labelWidth } from "./date-ticks";
import type { PlotFrame } from "./plot-frame";

/** An allergen's 0–10 level in each slot. */
export type Levels = ({ value: number; isEstimate: boolean } | null)[];

interface PlotOverlayProps {
  frame: PlotFrame;
  slots: Slots;
  medicineDays: readonly Day[];
  levels?: Levels;
}

export const ESTIMATE_DASHES = [2, 4];
const LABEL = { fontFamily: fonts.regular, fontSize: 12, fill: palette.faint };
/** The second axis reaches into the card's padding. */
const OVERHANG = 10;

/** A step to or from an estimate is drawn as one. A reading between two gaps is a dot. */
function linesOf(levels: Levels, { middleOf, heightAt }: PlotFrame) {
  const lines = { read: "", estimated: "" };
  let last: keyof typeof lines | undefined;
  levels.forEach((level, index) => {
    if (!level) return (last = undefined);
    const before = levels[index - 1];
    const kind = level.isEstimate || before?.isEstimate ? "estimated" : "read";
    const point = `${middleOf(index)} ${heightAt(level.value / 10)}`;
    const start = before ? `${middleOf(index - 1)} ${heightAt(before.value / 10)}` : point;
    lines[kind] += `${kind === last ? "" : `M${start}`}L${point}`;
    last = kind;
  });
  return lines;
}

function LevelLine({ levels, frame }: { levels: Levels; frame: PlotFrame }) {
  const { read, estimated } = linesOf(levels, frame);
  const line = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <>
      <Path {...line} d={read + estimated} stroke={palette.card} strokeWidth={4} />
      <Path {...line} testID="levels" d={read} stroke={palette.chalk} strokeWidth={1.5} />
      <Path
        {...line}
        testID="estimated-levels"
        d={estimated}
        stroke={palette.chalk}
        strokeWidth={1.5}
        strokeDasharray={ESTIMATE_DASHES}
      />
      {SEVERITIES.map((step) => (
        <SvgText key={step} {...LABEL} x={frame.right + 6} y={frame.heightAt(step / 5) + 4}>
          {2 * step}
        </SvgText>
      ))}
    </>
  );
}

/** What lies over and under the bars: the dates, a dot for each medicine day, and an allergen's line. */
export function PlotOverlay({ frame, slots, medicineDays, levels }: PlotOverlayProps) {
  const { width, height, baseline, pitch, middleOf } = frame;
  const ticks = dateTicks(slots, pitch, useFormats());
  const firstDay = slots.slots[0]?.from ?? "";
  const dots = medicineDays.map((day) => `M${middleOf(daysBetween(firstDay, day))} ${baseline + 7}h0.01`);
  const within = (x: number, half: number) => Math.min(width + OVERHANG - half, Math.max(half, x));
  return (
    <Svg width={width + OVERHANG} height={height}>
      <Path d={ticks.map(({ index }) => `M${middleOf(index)} ${baseline + 12}v4`).join("")} stroke={palette.edge} />
      {ticks.map(({ index, label }) => (
        <SvgText
          key={index}
          {...LABEL}
          x={within(middleOf(index), labelWidth(label) / 2)}
          y={baseline + 29}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
      <Path
        testID="medicine-days"
        d={dots.join("")}
        stroke={palette.chalk}
        strokeWidth={Math.min(5, 0.85 * pitch)}
        strokeLinecap="round"
      />
      {levels && <LevelLine levels={levels} frame={frame} />}
    </Svg>
  );
}
