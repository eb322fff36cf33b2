import { type Band, severityBand } from "@allergy-diary/domain";
import { type Season, weekOfYear, WEEKS_IN_YEAR, type YearOfWeeks } from "@allergy-diary/domain/analysis";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { palette } from "~/styles/tokens";

const HEIGHT = 40;
const BAR = { width: 0.72, lowest: 2, highest: HEIGHT - 4 };
const QUARTERS = ["01", "04", "07", "10"];

const box = (x: number, width: number, height: number) => `M${x} ${HEIGHT}h${width}v${-height}h${-width}z`;

/** One path for each colour, so that a year is a handful of nodes. */
function barsOf(means: YearOfWeeks["means"]) {
  const paths = new Map<Band, string>();
  means.forEach((mean, week) => {
    if (mean === null) return;
    const band = severityBand(Math.round(mean));
    const height = BAR.lowest + (mean / 5) * (BAR.highest - BAR.lowest);
    paths.set(band, (paths.get(band) ?? "") + box(week + (1 - BAR.width) / 2, BAR.width, height));
  });
  return [...paths];
}

function shadeOf(year: number, seasons: readonly Season[]) {
  const [first, last] = [`${year}-01-01`, `${year}-12-31`];
  return seasons
    .filter(({ from, to }) => from <= last && to >= first)
    .map(({ from, to }) => {
      const start = weekOfYear(from < first ? first : from);
      return box(start, weekOfYear(to > last ? last : to) + 1 - start, HEIGHT);
    })
    .join("");
}

/** A bar for each logged week, year above year, with the person's seasons shaded. A week without a log stays empty. */
export function YearChart({ years, seasons }: { years: readonly YearOfWeeks[]; seasons: readonly Season[] }) {
  const formats = useFormats();
  return (
    <View aria-hidden className="flex-row gap-2">
      <View className="gap-1.5">
        {years.map(({ year }) => (
          <View key={year} className="justify-end" style={{ height: HEIGHT }}>
            <Text variant="caption" tone="soft">
              {year}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-1 gap-1.5">
        {years.map(({ year, means }) => (
          <Svg
            key={year}
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${WEEKS_IN_YEAR} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            <Path d={shadeOf(year, seasons) + box(0, WEEKS_IN_YEAR, 1)} fill={palette.line} />
            {barsOf(means).map(([band, path]) => (
              <Path key={band} d={path} fill={palette[band]} />
            ))}
          </Svg>
        ))}
        <View className="flex-row flex-wrap">
          {QUARTERS.map((month) => (
            <Text key={month} variant="caption" tone="faint" className="min-w-[25%]">
              {formats.day(`2001-${month}-01`, "monthShort")}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
