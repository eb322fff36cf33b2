import { type Band, isOneOf, POLLEN_TYPES, type Source } from "@allergy-diary/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { marked, useSourceName } from "~/components/forecast/estimate-note";
import { FactLine } from "~/components/forecast/fact-line";
import { Badge } from "~/components/ui/badge";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { bandIn, type Cell, digitsIn, isHighestIn, type Layer, LAYERS, sourceIn } from "./layers";

/** A band in the words that Home uses, where air is "Good" and not "Low". */
export function useBandWord() {
  const { t } = useTranslation(["common", "forecast"]);
  return (layer: Layer, band: Band) => (layer === "aqi" ? t(`forecast:air.${band}`) : t(`band.${band}`));
}

/** A value and its band in words, or "No data". */
export function useLevelText() {
  const { t } = useTranslation();
  const bandWord = useBandWord();
  const formats = useFormats();
  return (layer: Layer, value: number | null, source: Source | null) => {
    if (value === null) return t("noData");
    const figure = marked(formats.number(value, digitsIn(layer)), source === "estimate");
    return `${figure} ${bandWord(layer, bandIn(layer, value))}`;
  };
}

interface LevelProps {
  name: string;
  detail?: string;
  cell: Cell;
  layer: Layer;
  value: number | null;
}

function Level({ name, detail, cell, layer, value }: LevelProps) {
  const level = useLevelText()(layer, value, sourceIn(layer, cell));
  return (
    <View accessible className="min-h-8 flex-row flex-wrap items-center gap-x-3">
      <Text className="max-w-full grow">{name}</Text>
      {detail ? (
        <Text variant="detail" tone="soft">
          {detail}
        </Text>
      ) : null}
      <View className="max-w-full">
        <Badge label={level} tone={value === null ? "soft" : bandIn(layer, value)} />
      </View>
    </View>
  );
}

/** Where each layer's values come from: said once if all agree, or else beside each. */
function useOrigins(cell: Cell) {
  const { t } = useTranslation("map");
  const sourceName = useSourceName();
  function originOf(layer: Layer) {
    const source = sourceIn(layer, cell);
    return source && sourceName(source) + (isHighestIn(layer, cell) ? ` · ${t("highest")}` : "");
  }
  const [first, ...others] = new Set(LAYERS.flatMap((layer) => originOf(layer) ?? []));
  return others.length === 0 ? { shared: first, of: () => null } : { shared: undefined, of: originOf };
}

function Group({ label, aside, children }: { label: string; aside: string | null; children: ReactNode }) {
  return (
    <View className="pt-1">
      <Section label={label} aside={aside}>
        <View className="gap-1">{children}</View>
      </Section>
    </View>
  );
}

function Readings({ cell }: { cell: Cell }) {
  const { t } = useTranslation(["map", "common"]);
  const formats = useFormats();
  const origins = useOrigins(cell);
  const countOf = (count: number | null | undefined) =>
    typeof count === "number"
      ? t("perCubicMetre", { amount: formats.number(count, count % 1 && count < 10 ? 1 : 0) })
      : undefined;
  const hasPollen = POLLEN_TYPES.some((type) => cell.pollen[type] !== null);
  const dominant = isOneOf(POLLEN_TYPES, cell.dominant)
    ? t(`common:allergen.${cell.dominant}`)
    : t(hasPollen ? "noDominant" : "common:noData");

  return (
    <>
      <FactLine facts={[formats.day(cell.date, "long"), origins.shared ?? []].flat()} variant="detail" tone="soft" />
      <Group label={t("layer.pollen")} aside={origins.of("pollen")}>
        <Text variant="strong">{t("dominant", { allergen: dominant })}</Text>
        {POLLEN_TYPES.map((type) => (
          <Level
            key={type}
            name={t(`common:allergen.${type}`)}
            detail={countOf(cell.counts?.[type])}
            cell={cell}
            layer="pollen"
            value={cell.pollen[type]}
          />
        ))}
      </Group>
      <Group label={t("layer.dustMite")} aside={origins.of("dustMite")}>
        <Level name={t("risk")} cell={cell} layer="dustMite" value={cell.dustMiteRisk} />
      </Group>
      <Group label={t("airQuality")} aside={origins.of("aqi")}>
        <Level name={t("layer.aqi")} cell={cell} layer="aqi" value={cell.aqi} />
      </Group>
    </>
  );
}

export function CellSheet({ title, cell, onClose }: { title: string; cell: Cell | undefined; onClose: () => void }) {
  const { t } = useTranslation("map");
  return (
    <Sheet title={title} onClose={onClose}>
      {cell ? <Readings cell={cell} /> : <Text tone="soft">{t("noCell")}</Text>}
    </Sheet>
  );
}
