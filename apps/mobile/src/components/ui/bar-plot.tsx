import type { ComponentProps } from "react";
import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { Rect } from "react-native-svg";
import { fonts, palette } from "~/styles/tokens";

const THEME = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.line,
  axis: palette.line,
  text: palette.chalk,
  mutedText: palette.faint,
  typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
};

const ZERO_HEIGHT = 3;

type ChartProps<Row extends Record<string, unknown>> = ComponentProps<typeof BarChart<Row>>;

interface BarPlotProps<Row extends Record<string, unknown>> extends Omit<
  ChartProps<Row>,
  "width" | "theme" | "renderBar"
> {
  /** What a screen reader says in place of the picture. */
  description: string;
  /** A bar's colour; its series' colour by default. */
  colourOf?: (value: number, row: Row | undefined) => string;
}

/** Bars as wide as their card. A 0 is a thin mark and a null is a gap, so the two never look alike. */
export function BarPlot<Row extends Record<string, unknown>>({ description, colourOf, ...chart }: BarPlotProps<Row>) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: chart.height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View aria-hidden>
          <BarChart
            width={width}
            theme={THEME}
            legend={false}
            selectionAnimation={false}
            renderBar={({ bar }) => {
              const height = Math.max(bar.height, ZERO_HEIGHT);
              const fill = colourOf?.(bar.value, bar.raw) ?? bar.color;
              return (
                <Rect
                  testID="bar"
                  x={bar.x}
                  y={bar.baselineY - height}
                  width={bar.width}
                  height={height}
                  rx={Math.min(2, bar.width / 3)}
                  fill={fill}
                />
              );
            }}
            {...chart}
          />
        </View>
      )}
    </View>
  );
}
