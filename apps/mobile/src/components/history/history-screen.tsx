import { diaryExtentQuery, type EntryFilter, NO_FILTER } from "@allergy-diary/data";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Search from "lucide-react-native/icons/search";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import X from "lucide-react-native/icons/x";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, IconButton } from "~/components/ui/button";
import { ChipChoice } from "~/components/ui/chip";
import { Screen } from "~/components/ui/screen";
import { EmptyView, PendingView } from "~/components/ui/states";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { FilterPanel } from "./filter-panel";
import { MisdatedNotice } from "./misdated-notice";
import { type Period, PERIODS } from "./period";
import { PeriodEntries } from "./period-entries";

export function HistoryScreen() {
  const { t } = useTranslation(["history", "common"]);
  const [period, setPeriod] = useState<Period>(30);
  const [filter, setFilter] = useState<EntryFilter | null>(null);
  const changeFilter = useCallback(
    (change: Partial<EntryFilter>) => setFilter((current) => current && { ...current, ...change }),
    [],
  );
  const extent = useQuery(diaryExtentQuery(useDatabase(), useToday()));
  const { firstDay, misdatedCount = 0, misdated = [] } = extent.data ?? {};
  const title = t("common:screens.history");

  if (firstDay === null && misdatedCount === 0) {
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
  const choice = typeof period === "object" ? null : period;
  const openExport = () => router.navigate({ pathname: "/export", params: { period: choice ?? "all" } });
  return (
    <Screen
      title={title}
      scroll={false}
      action={
        <IconButton
          icon={filter ? X : Search}
          tone="soft"
          label={t(filter ? "filter.close" : "filter.open")}
          onPress={() => setFilter(filter ? null : NO_FILTER)}
        />
      }
      // An export takes no notice of the filters, and the keyboard needs the room.
      footer={!filter && <Button look="secondary" icon={Stethoscope} label={t("export")} onPress={openExport} />}
    >
      <View className="gap-1 px-5 pb-2">
        <ChipChoice
          label={t("period")}
          options={PERIODS}
          value={choice}
          nameOf={(option) => (option === "all" ? t("all") : t("common:days", { count: option }))}
          onChange={setPeriod}
        />
        {filter && <FilterPanel filter={filter} onChange={changeFilter} />}
      </View>
      <PeriodEntries period={period} onPeriod={setPeriod} filter={filter} firstDay={firstDay}>
        {extent.isError ? (
          <PendingView reads={[extent]} />
        ) : (
          <MisdatedNotice count={misdatedCount} entries={misdated} />
        )}
      </PeriodEntries>
    </Screen>
  );
}
