import { SEVERITIES } from "@allergy-diary/domain";
import type { Finding } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarPlot } from "~/components/ui/bar-plot";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { palette } from "~/styles/tokens";
import { useFindingWords } from "./use-finding-words";

const COLOURS = { with: palette.chalk, without: `${palette.faint}99` };

function Key({ colour, label }: { colour: string; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colour }} />
      <Text variant="caption" tone="soft" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** The latest days one by one, and all compared days by severity. */
export function FindingCharts({ finding }: { finding: Finding }) {
  const { t } = useTranslation(["insights", "common"]);
  const formats = useFormats();
  const words = useFindingWords();
  const { latestDays, severityCounts } = finding.detail;
  const [from, to] = [latestDays[0], latestDays.at(-1)].map((end) => end && formats.day(end.day));
  const period = t("sheet.chart", { from, to });
  const counts = SEVERITIES.map((severity) => ({
    daysWith: severityCounts.with[severity] ?? 0,
    daysWithout: severityCounts.without[severity] ?? 0,
  }));
  const spokenCounts = counts.map((row, severity) => `${severity}: ${words.sampleSizes(row)}`);
  // As shares, or a factor that came on few days would vanish beside the rest.
  const shares = counts.map(({ daysWith, daysWithout }, severity) => ({
    severity: String(severity),
    with: (100 * daysWith) / finding.daysWith || null,
    without: (100 * daysWithout) / finding.daysWithout || null,
  }));

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Key colour={COLOURS.with} label={t("with")} />
        <Key colour={COLOURS.without} label={t("without")} />
      </View>
      <Text variant="caption" tone="soft">
        {period}
      </Text>
      <BarPlot
        description={period}
        data={latestDays}
        xKey="day"
        yKey="severity"
        height={148}
        yDomain={[0, 5]}
        yTickCount={6}
        barWidthRatio={0.72}
        showXAxisLabels={false}
        colourOf={(_, row) => (row?.present ? COLOURS.with : COLOURS.without)}
      />
      <Text variant="caption" tone="soft" className="-mt-6">
        {t("sheet.spread")}
      </Text>
      <BarPlot
        description={`${t("sheet.spread")}. ${spokenCounts.join(". ")}`}
        data={shares}
        formatYLabel={(percent) => t("percent", { percent: formats.number(percent) })}
        xKey="severity"
        series={[
          { yKey: "with", color: COLOURS.with },
          { yKey: "without", color: COLOURS.without },
        ]}
        height={148}
      />
    </View>
  );
}
