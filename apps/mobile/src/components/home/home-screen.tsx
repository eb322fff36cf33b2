import { capitalise } from "@allergy-diary/domain";
import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";
import { MorningBriefCard } from "~/components/briefs/morning-brief-card";
import { HomeForecast } from "~/components/forecast/home-forecast";
import { JobFailure } from "~/components/shell/job-failure";
import { IconButton } from "~/components/ui/button";
import { Screen } from "~/components/ui/screen";
import { useToday } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { useRefresh } from "~/hooks/use-jobs";
import { palette } from "~/styles/tokens";
import { HomeNotice } from "./home-notice";
import { HubLinks } from "./hub-links";
import { QuickLog } from "./quick-log";
import { WeekStrip } from "./week-strip";

export function HomeScreen() {
  const { t } = useTranslation();
  const refreshAll = useRefresh();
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
      <View className="-mt-2 gap-3">
        <HomeNotice />
        <WeekStrip />
        <HubLinks />
        <HomeForecast>
          <MorningBriefCard />
          <JobFailure job="notifications" />
        </HomeForecast>
      </View>
    </Screen>
  );
}
