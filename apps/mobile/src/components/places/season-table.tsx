import { bandOf, type Sensitivity } from "@allergy-diary/domain";
import { monthLevel, monthSource, type SeasonMonth } from "@allergy-diary/domain/places";
import clsx from "clsx";
import { View } from "react-native";
import { marked } from "~/components/forecast/estimate-note";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useTextScale } from "~/lib/text-scale";
import { palette } from "~/styles/tokens";
import { useSeasonWords } from "./season-words";

export interface NamedSeason {
  providerId: string;
  name: string;
  season: SeasonMonth[];
}

const MONTHS = Array.from({ length: 12 }, (_, at) => at);
const MONTH_WIDTH = 36;
/** About how many letters fit across all of the columns on a narrow phone. */
const HEADER_LETTERS = 34;

function MonthBar({ level, isEstimate, isStacked }: { level: number | null; isEstimate: boolean; isStacked: boolean }) {
  const formats = useFormats();
  return (
    <View className={clsx("flex-1", isStacked ? "flex-col" : "flex-row items-center gap-1")}>
      <Text variant="caption" tone={level ? "chalk" : "faint"} className={clsx(!isStacked && "w-9")}>
        {level === null ? "–" : marked(formats.number(level, 1), isEstimate)}
      </Text>
      <View className="h-3 grow overflow-hidden rounded-[3px] bg-raised">
        {level !== null && (
          <View
            testID="month-bar"
            className="h-3 min-w-0.5 rounded-[3px]"
            style={{ width: `${level * 10}%`, backgroundColor: palette[bandOf(level)] }}
          />
        )}
      </View>
    </View>
  );
}

/** A row for each month and a column for each place: 36 upright bars would be too thin to read on a phone. */
export function SeasonTable({ places, types }: { places: NamedSeason[]; types: readonly Sensitivity[] }) {
  const words = useSeasonWords();
  const scale = Math.min(2, useTextScale());
  const monthColumn = { width: MONTH_WIDTH * scale };
  const longestWord = Math.max(...places.flatMap(({ name }) => name.split(" ").map((word) => word.length)));
  const isNumbered = scale > 1.15 || longestWord * scale * places.length > HEADER_LETTERS;

  return (
    <View className="gap-2">
      {isNumbered && (
        <View>
          {places.map(({ providerId, name }, at) => (
            <Text key={providerId} variant="control">{`${at + 1} · ${name}`}</Text>
          ))}
        </View>
      )}
      <View className="flex-row items-end gap-2.5">
        <View style={monthColumn} />
        {places.map(({ providerId, name }, at) => (
          <Text key={providerId} variant="caption" className="min-w-0 flex-1">
            {isNumbered ? at + 1 : name}
          </Text>
        ))}
      </View>
      {MONTHS.map((at) => {
        const levels = places.map(({ season, ...place }) => ({
          ...place,
          level: monthLevel(season[at], types),
          isEstimate: monthSource(season[at], types) === "estimate",
        }));
        const spoken = levels
          .map(({ name, level, isEstimate }) => `${name} ${words.level(level, isEstimate)}`)
          .join("; ");
        return (
          <View
            key={at}
            accessible
            role="img"
            aria-label={`${words.monthName(at + 1)}: ${spoken}`}
            className="flex-row items-center gap-2.5"
          >
            <Text variant="caption" tone="soft" style={monthColumn}>
              {words.monthName(at + 1, "monthShort")}
            </Text>
            {levels.map(({ providerId, level, isEstimate }) => (
              <MonthBar key={providerId} level={level} isEstimate={isEstimate} isStacked={scale > 1.05} />
            ))}
          </View>
        );
      })}
    </View>
  );
}
