import { remediesQuery } from "@allergy-diary/data";
import type { Remedy, Sensitivity, Slots } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "~/components/ui/text";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { palette } from "~/styles/tokens";
import { PLOT_MARGIN } from "./plot-frame";
import { ESTIMATE_DASHES, type Levels } from "./plot-overlay";

const Key = ({ mark, children }: { mark?: ReactNode; children: string }) => (
  <View className="max-w-full flex-row items-center gap-1.5">
    {mark}
    <Text variant="caption" tone="soft" className="shrink">
      {children}
    </Text>
  </View>
);

const Line = ({ dashes }: { dashes?: number[] }) => (
  <Svg aria-hidden width={16} height={4}>
    <Path d="M1 2h14" stroke={palette.chalk} strokeWidth={1.5} strokeLinecap="round" strokeDasharray={dashes} />
  </Svg>
);

function RemedyLane({ remedy: { label, from, until }, slots: { slots } }: { remedy: Remedy; slots: Slots }) {
  const { t } = useTranslation("history");
  const { day, span } = useFormats();
  const before = slots.filter(({ to }) => to < from).length;
  const after = slots.filter((slot) => until !== null && slot.from > until).length;
  const during = slots.length - before - after;
  if (during <= 0) return null;
  const dates = until ? span({ from, to: until }) : t("chart.since", { day: day(from) });
  return (
    <View className="gap-1" style={{ marginLeft: PLOT_MARGIN.left, marginRight: PLOT_MARGIN.right }}>
      <View aria-hidden className="h-1 flex-row rounded-full bg-line">
        <View style={{ flex: before }} />
        <View testID="remedy" className="rounded-full bg-soft" style={{ flex: during }} />
        <View style={{ flex: after }} />
      </View>
      <Key>{`${label} · ${dates}`}</Key>
    </View>
  );
}

interface PlotLegendProps {
  slots: Slots;
  hasMedicineDays: boolean;
  allergen: Sensitivity | null;
  levels?: Levels;
}

/** A lane for each remedy of the period, and what the marks on the plot mean. */
export function PlotLegend({ slots, hasMedicineDays, allergen, levels }: PlotLegendProps) {
  const { t } = useTranslation(["history", "common", "forecast", "log"]);
  const { data: remedies } = useQuery(remediesQuery(useDatabase()));
  const name = allergen && t(`common:allergen.${allergen}`);
  const hasLevels = levels?.some(Boolean);
  return (
    <>
      {remedies?.map((remedy) => (
        <RemedyLane key={remedy.id} remedy={remedy} slots={slots} />
      ))}
      {(hasMedicineDays || levels) && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1" style={{ marginLeft: PLOT_MARGIN.left }}>
          {hasMedicineDays && (
            <Key mark={<View className="h-1.5 w-1.5 rounded-full bg-chalk" />}>{t("log:medication")}</Key>
          )}
          {hasLevels && <Key mark={<Line />}>{t("chart.level", { name })}</Key>}
          {levels && !hasLevels && <Key>{t("chart.noLevels", { name })}</Key>}
          {levels?.some((level) => level?.isEstimate) && (
            <Key mark={<Line dashes={ESTIMATE_DASHES} />}>{t("forecast:estimate")}</Key>
          )}
          {hasLevels && allergen === "dustMite" && <Key>{t("forecast:levels.outdoors")}</Key>}
        </View>
      )}
    </>
  );
}
