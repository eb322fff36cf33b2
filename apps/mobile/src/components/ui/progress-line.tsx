import { View } from "react-native";
import { type Colour, palette } from "~/styles/tokens";

interface ProgressLineProps {
  /** From 0 to 1. */
  share: number;
  /** Without a label the line is decoration for a figure beside it. */
  label?: string;
  colour?: Colour;
}

export function ProgressLine({ share, label, colour = "chalk" }: ProgressLineProps) {
  const percent = Math.round(100 * Math.min(1, share));
  const access = label
    ? ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": percent,
      } as const)
    : { "aria-hidden": true };
  return (
    <View {...access} className="h-1 overflow-hidden rounded-full bg-line">
      <View className="h-1 rounded-full" style={{ width: `${percent}%`, backgroundColor: palette[colour] }} />
    </View>
  );
}
