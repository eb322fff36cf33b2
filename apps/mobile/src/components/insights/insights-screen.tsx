import { dismissUnlockNews, unlockNewsQuery } from "@allergy-diary/data/insights";
import type { Analysis } from "@allergy-diary/domain/analysis";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { WeeklyBriefCard } from "~/components/briefs/weekly-brief-card";
import { RemedyList } from "~/components/remedies/remedy-list";
import { JobFailure } from "~/components/shell/job-failure";
import { TestSection } from "~/components/suspects/test-section";
import { Screen } from "~/components/ui/screen";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { useIsOpening } from "~/hooks/use-is-opening";
import { FindingLists } from "./finding-lists";
import { OutlookStrip } from "./outlook-strip";
import { SensitivityLines } from "./sensitivity-lines";
import { UnlockProgress } from "./unlock-progress";
import { useAnalysis } from "./use-analysis";

/** Home stops announcing the unlock once the person has looked. */
function useNewsSeen() {
  const db = useDatabase();
  const { data: isNews } = useQuery(unlockNewsQuery(db));
  useEffect(() => {
    if (isNews) dismissUnlockNews(db).catch(showWriteFailure);
  }, [db, isNews]);
}

function BelowFindings({ analysis }: { analysis: Analysis | null }) {
  const { t } = useTranslation(["insights", "common"]);
  const formats = useFormats();
  const span = analysis?.unlocked ? analysis.span : null;
  return (
    <>
      {analysis?.unlocked && <SensitivityLines lines={analysis.sensitivities} />}
      {analysis && <TestSection tests={analysis.tagTests} />}
      {analysis && <RemedyList remedies={analysis.remedies} />}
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
    </>
  );
}

export function InsightsScreen() {
  const { t } = useTranslation();
  const { analysis, query } = useAnalysis();
  const isOpening = useIsOpening();
  useNewsSeen();
  return (
    <Screen title={t("screens.insights")}>
      <JobFailure job="conditions" />
      {!analysis && <PendingView reads={[query]} />}
      {analysis && (analysis.unlocked ? <OutlookStrip outlook={analysis.outlook} /> : <UnlockProgress {...analysis} />)}
      {analysis?.unlocked && <FindingLists {...analysis} />}
      {!isOpening && <BelowFindings analysis={analysis} />}
    </Screen>
  );
}
