import { renewSeasons } from "@allergy-diary/data/forecast";
import { capitalise } from "@allergy-diary/domain";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { MorningBriefCard } from "~/components/briefs/morning-brief-card";
import { JobFailure } from "~/components/shell/job-failure";
import { IconButton } from "~/components/ui/button";
import { Screen } from "~/components/ui/screen";
import { useToday } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { useRefresh } from "~/hooks/use-jobs";
import { palette } from "~/styles/tokens";
import { HomeForecast } from "./home-forecast";
import { UnderNotice } from "./home-notice";
import { HubLinks } from "./hub-links";
import { QuickLog } from "./quick-log";
import { WeekStrip } from "./week-strip";

export function HomeScreen() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const runJobs = useRefresh();
  const refreshAll = () => Promise.all([runJobs(), renewSeasons(client)]);
  const date = useFormats().day(useToday(), "long");
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh() {
    setIsRefreshing(true);
    void refreshAll().finally(() => setIsRefreshing(false));
  }

  return (
    <Screen
      title={capitalise(date)}
      onBack={null}
      action={
        <IconButton
          icon={Settings}
          tone="soft"
          label={t("screens.settings")}
          onPress={() => router.navigate("/settings")}
        />
      }
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={palette.soft} />}
      footer={<QuickLog />}
    >
      <UnderNotice>
        <WeekStrip />
        <HubLinks />
        <HomeForecast onRefresh={refreshAll}>
          <MorningBriefCard />
          <JobFailure job="notifications" />
        </HomeForecast>
      </UnderNotice>
    </Screen>
  );
}
