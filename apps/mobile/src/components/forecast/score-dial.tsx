import { bandOf } from "@allergy-diary/domain";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useTextScale } from "~/lib/text-scale";
import { type Colour, palette } from "~/styles/tokens";

const SIZE = 96;
const STROKE = 7;
const RADIUS = (SIZE - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Three quarters of a circle, open at the bottom. */
const Arc = ({ share, colour }: { share: number; colour: Colour }) => (
  <Circle
    cx={SIZE / 2}
    cy={SIZE / 2}
    r={RADIUS}
    fill="none"
    stroke={palette[colour]}
    strokeWidth={STROKE}
    strokeLinecap="round"
    strokeDasharray={[Math.max(0.1, 0.75 * share * CIRCUMFERENCE), CIRCUMFERENCE]}
    transform={`rotate(135 ${SIZE / 2} ${SIZE / 2})`}
  />
);

export function ScoreDial({ score }: { score: number | null }) {
  const formats = useFormats();
  const size = SIZE * Math.min(2, Math.max(1, useTextScale()));
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute">
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Arc share={1} colour="line" />
          {score !== null && <Arc share={score / 10} colour={bandOf(score)} />}
        </Svg>
      </View>
      <Text variant="hero" tone={score === null ? "faint" : "chalk"}>
        {score === null ? "–" : formats.number(score, 1)}
      </Text>
      <Text variant="caption" tone="faint" className="absolute bottom-0">
        0–10
      </Text>
    </View>
  );
}
