import { dailySeverityQuery, entryPagesQuery, firstLoggedDayQuery } from "@allergy-diary/data";
import { periodStart } from "@allergy-diary/domain";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { ChipChoice } from "~/components/ui/chip";
import { Screen } from "~/components/ui/screen";
import { EmptyView, PendingView } from "~/components/ui/states";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { EntryList } from "./entry-list";
import { SeverityChart } from "./severity-chart";

const PERIODS = [7, 30, 90, "all"] as const;
type Period = (typeof PERIODS)[number];

function PeriodEntries({ period, onShowAll }: { period: Period; onShowAll: () => void }) {
  const { t } = useTranslation("history");
  const db = useDatabase();
  const today = useToday();
  const from = period === "all" ? undefined : periodStart(today, period);
  const daily = useQuery(dailySeverityQuery(db, from));
  const entries = useInfiniteQuery(entryPagesQuery(db, from));
  if (!daily.data || !entries.data) return <PendingView reads={[daily, entries]} />;

  const days = [...daily.data.keys()];
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) {
    return (
      <View className="flex-1 px-5">
        <EmptyView icon={CalendarOff} title={t("emptyPeriod")} action={{ label: t("showAll"), onPress: onShowAll }} />
      </View>
    );
  }
  const weekAgo = periodStart(today, 7);
  return (
    <EntryList
      pages={entries.data.pages}
      severityByDay={daily.data}
      header={
        <SeverityChart
          severityByDay={daily.data}
          from={from ?? (first < weekAgo ? first : weekAgo)}
          to={last > today ? last : today}
        />
      }
      onEndReached={() => entries.hasNextPage && void entries.fetchNextPage({ cancelRefetch: false })}
    />
  );
}

export function HistoryScreen() {
  const { t } = useTranslation(["history", "common"]);
  const [period, setPeriod] = useState<Period>(30);
  const firstDay = useQuery(firstLoggedDayQuery(useDatabase()));
  const title = t("common:screens.history");

  if (firstDay.data === null) {
    return (
      <Screen title={title}>
        <EmptyView
          icon={NotebookPen}
          title={t("empty.title")}
          body={t("empty.body")}
          action={{ label: t("empty.action"), onPress: () => router.navigate("/log") }}
        />
      </Screen>
    );
  }
  const openExport = () => router.navigate({ pathname: "/export", params: { period } });
  return (
    <Screen
      title={title}
      scroll={false}
      footer={<Button look="secondary" icon={Stethoscope} label={t("export")} onPress={openExport} />}
    >
      <View className="px-5 pb-2">
        <ChipChoice
          label={t("period")}
          options={PERIODS}
          value={period}
          nameOf={(option) => (option === "all" ? t("all") : t("common:days", { count: option }))}
          onChange={setPeriod}
        />
      </View>
      <PeriodEntries period={period} onShowAll={() => setPeriod("all")} />
    </Screen>
  );
}
