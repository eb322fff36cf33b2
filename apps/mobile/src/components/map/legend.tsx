import { BANDS } from "@allergy-diary/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useTextScale } from "~/lib/text-scale";
import { palette } from "~/styles/tokens";
import { useBandWord } from "./cell-sheet";
import { CELL_OPACITY } from "./drawing";
import { type Cell, type Layer, rangesOf, sourcesIn } from "./layers";

const Scale = memo(function Scale({ layer }: { layer: Layer }) {
  const { t } = useTranslation("map");
  const formats = useFormats();
  const bandWord = useBandWord();
  const width = useTextScale() > 1.15 ? "50%" : "25%";
  const edge = (value: number) => formats.number(value, Number.isInteger(value) ? 0 : 1);
  const rangeText = (from: number, to?: number) => (to === undefined ? `${edge(from)}+` : `${edge(from)}–${edge(to)}`);
  return (
    <View role="list" aria-label={t("legend")} className="flex-row flex-wrap gap-y-2">
      {BANDS.map((band) => (
        <View key={band} role="listitem" className="gap-1 px-[1px]" style={{ width }}>
          <View className="h-2 rounded-full" style={{ backgroundColor: palette[band], opacity: CELL_OPACITY }} />
          <Text variant="caption" tone="soft" className="text-center">
            {bandWord(layer, band)}
            {"\n"}
            {rangeText(...rangesOf(layer)[band])}
          </Text>
        </View>
      ))}
    </View>
  );
});

/** `cells` is undefined while the first are on their way. */
export function Legend({ layer, cells }: { layer: Layer; cells: readonly Cell[] | undefined }) {
  const { t } = useTranslation(["map", "common"]);
  const formats = useFormats();
  const sources = sourcesIn(layer, cells ?? []).map((source) => t(`common:source.${source}`));
  const date = cells?.[0]?.date;
  const provenance = date && sources.length > 0 && `${formats.day(date, "withWeekday")} · ${sources.join(", ")}`;

  return (
    <View className="gap-1.5">
      <Scale layer={layer} />
      <Text variant="caption" tone="soft" className="text-center">
        {!cells ? t("common:loading") : provenance ? `${provenance} · ${t("blank")}` : t(`nothing.${layer}`)}
      </Text>
    </View>
  );
}
