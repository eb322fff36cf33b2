import { bandOf } from "@allergy-diary/domain";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarPlot } from "~/components/ui/bar-plot";
import { Touchable } from "~/components/ui/touchable";
import { palette } from "~/styles/tokens";
import { useSeasonWords } from "./season-words";

const MONTHS = 12;
/** The room that the chart library leaves beside the bars, when its axis runs to 10. */
const OVER_THE_BARS = { top: 0, bottom: 0, left: 31, right: 14 };
const DIMMED = "59";

interface SeasonBarsProps {
  /** January first, which is 0. */
  levels: (number | null)[];
  picked: number | null;
  onPick: (month: number) => void;
}

/** A month's whole column takes the tap, since the library's own target is the bar, which can be 3 px high. */
export function SeasonBars({ levels, picked, onPick }: SeasonBarsProps) {
  const { t } = useTranslation("places");
  const words = useSeasonWords();
  const bars = levels.map((level, at) => ({ at, name: words.monthName(at + 1), level }));
  const width = useRef(0);
  const touchedAt = useRef<number | null>(null);

  // A keyboard or a screen reader has no finger, and steps through the months.
  function pick() {
    const x = touchedAt.current;
    touchedAt.current = null;
    if (x === null) onPick(((picked ?? -1) + 1) % MONTHS);
    else onPick(Math.max(0, Math.min(MONTHS - 1, Math.floor((x / width.current) * MONTHS))));
  }

  return (
    <View>
      <BarPlot
        description={bars.map(({ name, level }) => `${name} ${words.level(level)}`).join(". ")}
        data={bars}
        xKey="name"
        yKey="level"
        height={168}
        yDomain={[0, 10]}
        yTickCount={3}
        barWidthRatio={0.72}
        labelStrategy="show"
        formatXLabel={(name) => String(name).charAt(0).toUpperCase()}
        colourOf={(level, bar) => palette[bandOf(level)] + (picked === null || bar?.at === picked ? "" : DIMMED)}
      />
      <View
        testID="season-months"
        className="absolute"
        style={OVER_THE_BARS}
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        onStartShouldSetResponderCapture={({ nativeEvent }) => {
          touchedAt.current = nativeEvent.locationX;
          return false;
        }}
      >
        <Touchable fill repeatable aria-label={t("season.nextMonth")} onPress={pick} />
      </View>
    </View>
  );
}
