import { dismissUnlockNews, unlockNewsQuery } from "@allergy-diary/data/insights";
import type { Analysis } from "@allergy-diary/domain/analysis";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { WeeklyBriefCard } from "~/components/briefs/weekly-brief-card";
import { JobFailure } from "~/components/shell/job-failure";
import { Screen } from "~/components/ui/screen";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useIsOpening } from "~/hooks/use-is-opening";
import { Opening } from "./opening";
import { OutlookStrip } from "./outlook-strip";
import { TreatmentList } from "./treatment-list";
import { TriggerList } from "./trigger-list";
import { UnlockProgress } from "./unlock-progress";
import { useAnalysis } from "./use-analysis";
import { YearCard } from "./year-card";

/** Home stops announcing the unlock once the person has looked. */
function useNewsSeen() {
  const db = useDatabase();
  const { data: isNews } = useQuery(unlockNewsQuery(db));
  useEffect(() => {
    if (isNews) dismissUnlockNews(db).catch(showWriteFailure);
  }, [db, isNews]);
}

function BelowTheFold({ analysis }: { analysis: Analysis | null }) {
  const { t } = useTranslation();
  return (
    <>
      {analysis && <TreatmentList treatments={analysis.treatments} />}
      {analysis && !analysis.coverage?.allDaysAlike && <OutlookStrip outlook={analysis.outlook} />}
      <WeeklyBriefCard />
      <Text variant="caption" tone="faint" className="-mt-3">
        {t("disclaimer.short")}
      </Text>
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
      {analysis && (analysis.unlocked ? <Opening analysis={analysis} /> : <UnlockProgress {...analysis} />)}
      {analysis?.unlocked && <YearCard analysis={analysis} />}
      {analysis && <TriggerList analysis={analysis} />}
      {!isOpening && <BelowTheFold analysis={analysis} />}
    </Screen>
  );
}
