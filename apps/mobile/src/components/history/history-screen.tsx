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
import { Chip, ChipRow } from "~/components/ui/chip";
import { Screen } from "~/components/ui/screen";
import { EmptyView, PendingView } from "~/components/ui/states";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { useRecordKey } from "~/lib/navigation";
import { FilterPanel } from "./filter-panel";
import { MisdatedNotice } from "./misdated-notice";
import { FIRST_PERIOD, type HistoryRange, PERIODS, spanInKey } from "./period";
import { PeriodEntries } from "./period-entries";

export function HistoryScreen() {
  const { t } = useTranslation(["history", "common"]);
  const formats = useFormats();
  const [tapped] = useState(spanInKey(useRecordKey()));
  const [chosen, setChosen] = useState<HistoryRange | null>(tapped);
  const period = chosen ?? FIRST_PERIOD;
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
  // The export has a default of its own, so it is handed only what the person chose.
  const params = chosen === null ? {} : typeof chosen === "object" ? { ...chosen } : { period: chosen };
  const openExport = () => router.navigate({ pathname: "/export", params });
  function nameOf(option: HistoryRange) {
    if (typeof option === "object") return formats.span(option);
    return option === "all" ? t("all") : t("common:days", { count: option });
  }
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
      footer={
        !filter && (
          <Button writes={false} look="secondary" icon={Stethoscope} label={t("export")} onPress={openExport} />
        )
      }
    >
      <View className="gap-1 px-5 pb-2">
        <ChipRow role="radiogroup" label={t("period")}>
          {(tapped ? ([tapped, "all"] as const) : PERIODS).map((option) => (
            <Chip
              key={nameOf(option)}
              role="radio"
              label={nameOf(option)}
              selected={option === period}
              onPress={() => setChosen(option)}
            />
          ))}
        </ChipRow>
        {filter && <FilterPanel filter={filter} onChange={changeFilter} />}
      </View>
      <PeriodEntries period={period} onWiden={() => setChosen("all")} filter={filter} firstDay={firstDay}>
        {extent.isError ? (
          <PendingView reads={[extent]} />
        ) : (
          misdatedCount > 0 && <MisdatedNotice count={misdatedCount} entries={misdated} />
        )}
      </PeriodEntries>
    </Screen>
  );
}
