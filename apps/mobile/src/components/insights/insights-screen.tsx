import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { WeeklyBriefCard } from "~/components/briefs/weekly-brief-card";
import { Screen } from "~/components/ui/screen";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { FindingLists } from "./finding-lists";
import { OutlookStrip } from "./outlook-strip";
import { UnlockProgress } from "./unlock-progress";
import { useAnalysis } from "./use-analysis";

export function InsightsScreen() {
  const { t } = useTranslation(["insights", "common"]);
  const formats = useFormats();
  const { analysis, query } = useAnalysis();
  const span = analysis?.unlocked ? analysis.span : null;
  return (
    <Screen title={t("common:screens.insights")}>
      {!analysis && <PendingView reads={[query]} />}
      {analysis && (analysis.unlocked ? <OutlookStrip outlook={analysis.outlook} /> : <UnlockProgress {...analysis} />)}
      {analysis?.unlocked && <FindingLists {...analysis} />}
      <WeeklyBriefCard />
      <View className="mt-auto gap-1">
        {span && (
          <Text variant="caption" tone="faint">
            {t("basis", { days: formats.number(span.days), from: formats.day(span.from), to: formats.day(span.to) })}{" "}
            {t("footer")}
          </Text>
        )}
        <Text variant="caption" tone="faint">
          {t("common:disclaimer.short")}
        </Text>
      </View>
    </Screen>
  );
}
