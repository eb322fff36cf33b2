import {
  type Day,
  type DaySpan,
  meansOver,
  type Sensitivity,
  severityBand,
  type Slots,
  slotsOf,
} from "@allergy-diary/domain";
import { memo, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarPlot } from "~/components/ui/bar-plot";
import { PendingView } from "~/components/ui/states";
import { Heading, Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useFormats } from "~/hooks/use-formats";
import { openRecord } from "~/lib/navigation";
import { palette } from "~/styles/tokens";
import { openSpan } from "./period";
import { plotFrame } from "./plot-frame";
import { PlotLegend } from "./plot-legend";
import { PlotOverlay } from "./plot-overlay";
import { usePlotLayers } from "./use-plot-layers";

const HEIGHT = 168;

interface BarsProps {
  slots: Slots;
  severityByDay: ReadonlyMap<Day, number>;
  coldDays: ReadonlySet<Day>;
  description: string;
}

const withoutDays = (values: ReadonlyMap<Day, number>, days: ReadonlySet<Day>) =>
  days.size > 0 ? new Map([...values].filter(([day]) => !days.has(day))) : values;

/** The costly part, which a change of layers leaves alone. A bar of nothing but a cold is grey. */
const Bars = memo(function Bars({ slots, severityByDay, coldDays, description }: BarsProps) {
  const means = meansOver(slots, withoutDays(severityByDay, coldDays));
  const colds = meansOver(slots, new Map([...severityByDay].filter(([day]) => coldDays.has(day))));
  return (
    <BarPlot
      description={description}
      data={means.map((mean, index) => ({ index, severity: mean ?? colds[index], isCold: mean === null }))}
      xKey="index"
      yKey="severity"
      height={HEIGHT}
      yDomain={[0, 5]}
      yTickCount={6}
      barWidthRatio={0.72}
      showXAxisLabels={false}
      colourOf={(severity, row) => palette[row?.isCold ? "faint" : severityBand(severity)]}
    />
  );
});

interface PeriodPlotProps {
  /** By default, what a bar stands for. */
  title?: string;
  span: DaySpan;
  severityByDay: ReadonlyMap<Day, number>;
  allergen: Sensitivity | null;
  coldDays: ReadonlySet<Day>;
}

function useSummary(severityByDay: ReadonlyMap<Day, number>, coldDays: ReadonlySet<Day>) {
  const { t } = useTranslation(["history", "common"]);
  const { number } = useFormats();
  const severities = [...withoutDays(severityByDay, coldDays).values()];
  const days = t("common:days", { count: severityByDay.size });
  if (severities.length === 0) return severityByDay.size > 0 ? days : t("emptyPeriod");
  return t("chart.summary", {
    days,
    mean: number(severities.reduce((sum, severity) => sum + severity, 0) / severities.length, 1),
    worst: Math.max(...severities),
  });
}

/** One period's bars, with what is laid over them. A tap opens the day under the finger, logged or not. */
export function PeriodPlot({ title, span, severityByDay, coldDays, allergen }: PeriodPlotProps) {
  const { t } = useTranslation(["history", "common"]);
  const formats = useFormats();
  const summary = useSummary(severityByDay, coldDays);
  const slots = useMemo(() => slotsOf(span), [span]);
  const { medicineDays, levels, failed } = usePlotLayers(span, slots, allergen);
  const [width, setWidth] = useState(0);
  const frame = plotFrame(width, HEIGHT, slots.slots.length);
  const heading = title ?? t(`chart.${slots.step}`);

  // A keyboard or a screen reader has no finger, and gets the last bar.
  const touchedAt = useRef(Infinity);
  function open() {
    const slot = slots.slots[frame.indexAt(touchedAt.current)];
    touchedAt.current = Infinity;
    if (slot && slots.step === "day") openRecord("/day", slot.from);
    else if (slot) openSpan(slot);
  }

  return (
    <View className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Heading variant="control" className="shrink">
            {heading}
          </Heading>
          <Text variant="caption" tone="faint" className="shrink">
            {formats.span(span)}
          </Text>
        </View>
        <Text variant="caption" tone="soft">
          {summary}
        </Text>
        {coldDays.size > 0 && (
          <Text variant="caption" tone="faint">
            {t("chart.colds", { days: t("common:days", { count: coldDays.size }) })}
          </Text>
        )}
      </View>
      <View className="-mt-2" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Bars coldDays={coldDays} slots={slots} severityByDay={severityByDay} description={`${heading}. ${summary}`} />
        <View aria-hidden className="absolute">
          {width > 0 && <PlotOverlay frame={frame} slots={slots} medicineDays={medicineDays} levels={levels} />}
        </View>
        <View
          className="absolute bottom-0 left-0 right-0 top-0"
          onStartShouldSetResponderCapture={({ nativeEvent }) => {
            touchedAt.current = nativeEvent.locationX;
            return false;
          }}
        >
          <Touchable fill aria-label={t(slots.step === "day" ? "chart.open" : "chart.zoom")} onPress={open} />
        </View>
      </View>
      <PlotLegend
        slots={slots}

        hasMedicineDays={medicineDays.length > 0}
        allergen={allergen}
        levels={levels}
      />
      {failed.length > 0 && <PendingView reads={failed} />}
    </View>
  );
}
