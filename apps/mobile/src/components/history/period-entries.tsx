import { dailySeverityQuery, type EntryFilter, entryPagesQuery, isFiltering, NO_FILTER } from "@allergy-diary/data";
import type { Day } from "@allergy-diary/domain";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { EmptyView, PendingView } from "~/components/ui/states";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { EntryList } from "./entry-list";
import { MatchCount } from "./match-count";
import { chartedDays, listedDays, type Period } from "./period";
import { SeverityChart } from "./severity-chart";

interface PeriodEntriesProps {
  period: Period;
  onPeriod: (period: Period) => void;
  /** Null while the filters are closed. The chart makes way for them. */
  filter: EntryFilter | null;
  firstDay: Day | null | undefined;
  /** Stands above the chart, and scrolls with it. */
  children: ReactNode;
}

export function PeriodEntries({ period, onPeriod, filter, firstDay, children }: PeriodEntriesProps) {
  const { t } = useTranslation("history");
  const db = useDatabase();
  const today = useToday();
  const span = listedDays(period, today);
  const daily = useQuery(dailySeverityQuery(db, span));
  const entries = useInfiniteQuery({
    ...entryPagesQuery(db, span, filter ?? NO_FILTER),
    placeholderData: keepPreviousData,
  });
  // The chart of the last period stays until the next one is read.
  const [charted, setCharted] = useState(daily.data && { period, severityByDay: daily.data });
  if (daily.data && (daily.data !== charted?.severityByDay || period !== charted.period))
    setCharted({ period, severityByDay: daily.data });
  if (!charted || !entries.data || daily.isError) return <PendingView reads={[daily, entries]} />;

  const { severityByDay } = charted;
  const isFiltered = filter !== null && isFiltering(filter);
  const widen = period === "all" ? undefined : () => onPeriod("all");
  return (
    <EntryList
      subject={JSON.stringify([span, filter])}
      pages={entries.data.pages}
      severityByDay={severityByDay}
      header={
        <View className="gap-3">
          {!filter && children}
          {!filter && (
            <SeverityChart
              span={chartedDays(charted.period, today, severityByDay)}
              severityByDay={severityByDay}
              firstDay={firstDay ?? today}
              onZoom={onPeriod}
            />
          )}
          {isFiltered && <MatchCount span={span} filter={filter} isListed={!entries.isPlaceholderData} />}
        </View>
      }
      empty={
        filter ? (
          <EmptyView
            icon={SearchX}
            title={t(isFiltered ? "filter.none" : "emptyPeriod")}
            action={widen && { label: t("filter.searchAll"), onPress: widen }}
          />
        ) : (
          <View className="pt-3">{widen && <Button look="quiet" label={t("showAll")} onPress={widen} />}</View>
        )
      }
      onEndReached={() => entries.hasNextPage && void entries.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
