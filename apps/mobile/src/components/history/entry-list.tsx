import { type Day, dayOf, type Entry } from "@allergy-diary/domain";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Heading, Text } from "~/components/ui/text";
import { useEntryDeleter } from "~/hooks/use-entry-actions";
import { useDayName } from "~/hooks/use-formats";
import { useTags } from "~/hooks/use-tags";
import { EntryRow } from "./entry-row";

interface EntryListProps {
  /** Newest first. */
  pages: Entry[][];
  severityByDay: ReadonlyMap<Day, number>;
  header: ReactElement;
  onEndReached: () => void;
}

const groupByDay = (entries: Entry[]) =>
  entries.flatMap((entry, index): (Day | Entry)[] => {
    const day = dayOf(entry.loggedAt);
    return entries[index - 1]?.loggedAt.startsWith(day) ? [entry] : [day, entry];
  });

export function EntryList({ pages, severityByDay, header, onEndReached }: EntryListProps) {
  const { t } = useTranslation("history");
  const dayName = useDayName();
  const { byId } = useTags();
  const deleteEntry = useEntryDeleter();
  const items = useMemo(() => groupByDay(pages.flat()), [pages]);

  return (
    <FlashList
      data={items}
      ListHeaderComponent={header}
      keyExtractor={(item) => (typeof item === "string" ? item : `entry ${item.id}`)}
      getItemType={(item) => typeof item}
      drawDistance={120}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 16 }}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <View className="flex-row flex-wrap justify-between gap-x-3 pb-2 pt-4">
            <Heading variant="label" tone="faint" className="shrink">
              {dayName(item)}
            </Heading>
            <Text variant="caption" tone="faint">
              {t("dayWorst", { severity: severityByDay.get(item) ?? "" })}
            </Text>
          </View>
        ) : (
          <View className="pb-2">
            <EntryRow
              entry={item}
              dayName={dayName(dayOf(item.loggedAt))}
              tags={byId}
              onDelete={() => deleteEntry(item.id)}
            />
          </View>
        )
      }
    />
  );
}
