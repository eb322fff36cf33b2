import { type EntryFilter, entryPagesQuery, isFiltering, loggedDaysQuery, NO_FILTER } from "@allergy-diary/data";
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
import { useIsOpening } from "~/hooks/use-is-opening";
import { useMedicines } from "~/hooks/use-medicines";
import { useTags } from "~/hooks/use-tags";
import { EntryList } from "./entry-list";
import { MatchCount } from "./match-count";
import { chartedDays, type HistoryRange, listedDays } from "./period";
import { SeverityChart } from "./severity-chart";

interface PeriodEntriesProps {
  period: HistoryRange;
  /** Shows the whole diary. */
  onWiden: () => void;
  /** Null while the filters are closed. The chart makes way for them. */
  filter: EntryFilter | null;
  firstDay: Day | null | undefined;
  /** Stands above the chart, and scrolls with it. */
  children: ReactNode;
}

/** With the names that its words can match. */
function useNamedFilter(filter: EntryFilter | null) {
  const [tags, medicines] = [useTags().byId, useMedicines().byId];
  if (!filter?.words) return filter;
  return { ...filter, named: [...tags.values(), ...medicines.values()].map(({ id, name }) => ({ id, name })) };
}

export function PeriodEntries({ period, onWiden, filter: chosen, firstDay, children }: PeriodEntriesProps) {
  const { t } = useTranslation("history");
  const db = useDatabase();
  const today = useToday();
  const filter = useNamedFilter(chosen);
  const span = listedDays(period, today);
  const daily = useQuery(loggedDaysQuery(db, span));
  const entries = useInfiniteQuery({
    ...entryPagesQuery(db, span, filter ?? NO_FILTER),
    placeholderData: keepPreviousData,
  });
  // The whole diary's days take longest to read, so they are read before they are asked for.
  useQuery({ ...loggedDaysQuery(db, listedDays("all", today)), enabled: !useIsOpening(), notifyOnChangeProps: [] });
  // The chart of the last period stays until the next one is read.
  const [charted, setCharted] = useState(daily.data && { period, days: daily.data });
  if (daily.data && (daily.data !== charted?.days || period !== charted.period))
    setCharted({ period, days: daily.data });
  if (!charted || !entries.data || daily.isError) return <PendingView reads={[daily, entries]} />;

  const { severityByDay, coldDays } = charted.days;
  const isFiltered = filter !== null && isFiltering(filter);
  const hasEntries = entries.data.pages.some((page) => page.length > 0);
  const widen = period === "all" ? undefined : onWiden;
  return (
    <EntryList
      subject={JSON.stringify([span, chosen])}
      pages={entries.data.pages}
      severityByDay={severityByDay}
      coldDays={coldDays}
      showsWholeNotes={Boolean(filter?.words.trim())}
      header={
        <View className="gap-3">
          {!filter && children}
          {!filter && (
            <SeverityChart
              span={chartedDays(charted.period, today, severityByDay)}
              severityByDay={severityByDay}
              firstDay={firstDay ?? today}
              coldDays={coldDays}
            />
          )}
          {isFiltered && hasEntries && <MatchCount span={span} filter={filter} isListed={!entries.isPlaceholderData} />}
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
          <View className="pt-3">
            {widen && <Button writes={false} look="quiet" label={t("showAll")} onPress={widen} />}
          </View>
        )
      }
      onEndReached={() => entries.hasNextPage && void entries.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
