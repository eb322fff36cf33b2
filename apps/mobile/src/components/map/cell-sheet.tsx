import { type Band, isOneOf, POLLEN_TYPES, type Source } from "@allergy-diary/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { marked, useSourceName } from "~/components/forecast/estimate-note";
import { Badge } from "~/components/ui/badge";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { bandIn, type Cell, digitsIn, isHighestIn, type Layer, sourceIn } from "./layers";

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

function Group({ label, layer, cell, children }: { label: string; layer: Layer; cell: Cell; children: ReactNode }) {
  const { t } = useTranslation("map");
  const sourceName = useSourceName();
  const source = sourceIn(layer, cell);
  const name = source && sourceName(source);
  const aside = name && (isHighestIn(layer, cell) ? `${name} · ${t("highest")}` : name);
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
      <View>
        <Text variant="detail" tone="soft">
          {formats.day(cell.date, "long")}
        </Text>
        <Text variant="strong">{t("dominant", { allergen: dominant })}</Text>
      </View>
      <Group label={t("layer.pollen")} layer="pollen" cell={cell}>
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
      <Group label={t("layer.dustMite")} layer="dustMite" cell={cell}>
        <Level name={t("risk")} cell={cell} layer="dustMite" value={cell.dustMiteRisk} />
      </Group>
      <Group label={t("airQuality")} layer="aqi" cell={cell}>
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
