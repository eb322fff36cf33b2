import { type Day, severityBand, severitySeries } from "@allergy-diary/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarPlot } from "~/components/ui/bar-plot";
import { Card } from "~/components/ui/card";
import { Heading, Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { palette } from "~/styles/tokens";

interface SeverityChartProps {
  severityByDay: ReadonlyMap<Day, number>;
  from: Day;
  to: Day;
}

export function SeverityChart({ severityByDay, from, to }: SeverityChartProps) {
  const { t } = useTranslation(["history", "common"]);
  const formats = useFormats();
  const { step, points } = useMemo(() => severitySeries(severityByDay, from, to), [severityByDay, from, to]);
  const severities = [...severityByDay.values()];
  const summary = t("chart.summary", {
    days: t("common:days", { count: severities.length }),
    mean: formats.number(severities.reduce((sum, severity) => sum + severity, 0) / severities.length, 1),
    worst: Math.max(...severities),
  });
  const style = step === "day" ? "short" : "monthYear";

  return (
    <Card>
      <View>
        <Heading variant="control">{t(`chart.${step}`)}</Heading>
        <Text variant="caption" tone="soft">
          {summary}
        </Text>
      </View>
      <BarPlot
        description={`${t(`chart.${step}`)}. ${summary}`}
        data={points}
        xKey="start"
        yKey="severity"
        height={156}
        yDomain={[0, 5]}
        yTickCount={6}
        barWidthRatio={0.72}
        showXAxisLabels={false}
        colourOf={(severity) => palette[severityBand(severity)]}
      />
      <View className="-mt-8 flex-row justify-between gap-3 pl-6 pr-3">
        {[from, to].map((day, end) => (
          <Text key={end} variant="caption" tone="faint" className="shrink">
            {formats.day(day, style)}
          </Text>
        ))}
      </View>
    </Card>
  );
}
