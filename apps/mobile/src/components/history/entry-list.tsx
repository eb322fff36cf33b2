import { type Day, dayOf, type Entry } from "@allergy-diary/domain";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, memo, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useEntryDeleter } from "~/components/log/use-entry-actions";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useDayName } from "~/hooks/use-formats";
import { useIsOpening } from "~/hooks/use-is-opening";
import { openRecord } from "~/lib/navigation";
import { EntryRow } from "./entry-row";
import { useEntryWords } from "./use-entry-words";

interface EntryListProps {
  /** Names what is listed. When it changes, the list goes back to its top. */
  subject: string;
  /** Newest first. */
  pages: Entry[][];
  severityByDay: ReadonlyMap<Day, number>;
  coldDays: ReadonlySet<Day>;
  /** A match can lie anywhere in a note. */
  showsWholeNotes: boolean;
  header: ReactElement;
  /** Stands in for the entries when there are none. */
  empty: ReactElement;
  onEndReached: () => void;
}

/** What fits under the chart. Left to itself, the list first draws a whole screen of rows, two at a time. */
const FIRST_ITEMS = 3;
const FIRST_BATCH = { initialDrawBatchSize: FIRST_ITEMS };
const CONTENT = { paddingHorizontal: 20, paddingBottom: 16 };

const groupByDay = (entries: Entry[]) =>
  entries.flatMap((entry, index): (Day | Entry)[] => {
    const day = dayOf(entry.loggedAt);
    return entries[index - 1]?.loggedAt.startsWith(day) ? [entry] : [day, entry];
  });

interface DayHeadingProps {
  day: Day;
  name: string;
  severity?: number;
  isCold: boolean;
}

const DayHeading = memo(function DayHeading({ day, name, severity, isCold }: DayHeadingProps) {
  const { t } = useTranslation(["history", "log"]);
  const worst = `${isCold ? `${t("log:cold.name")} · ` : ""}${t("dayWorst", { severity: severity ?? "" })}`;
  return (
    <Touchable
      aria-label={`${name}. ${worst}`}
      onPress={() => openRecord("/day", day)}
      className="flex-row flex-wrap content-end justify-between gap-x-3 pb-2 pt-4"
    >
      <Text variant="label" tone="faint" className="shrink">
        {name}
      </Text>
      <Text variant="caption" tone="faint">
        {`${worst} ›`}
      </Text>
    </Touchable>
  );
});

export function EntryList(props: EntryListProps) {
  const { subject, pages, severityByDay, coldDays, showsWholeNotes, header, empty, onEndReached } = props;
  const dayName = useDayName();
  const wordsOf = useEntryWords();
  const items = useMemo(() => groupByDay(pages.flat()), [pages]);
  const deleteEntry = useEntryDeleter();
  // The rest waits until the first rows are on screen.
  const [hasLoaded, setHasLoaded] = useState(false);
  const isOpening = useIsOpening(hasLoaded || items.length === 0);
  const list = useRef<FlashListRef<Day | Entry>>(null);
  useEffect(() => list.current?.scrollToTop(), [subject]);

  return (
    <FlashList
      ref={list}
      data={isOpening ? items.slice(0, FIRST_ITEMS) : items}
      onLoad={() => setHasLoaded(true)}
      overrideProps={FIRST_BATCH}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      keyExtractor={(item) => (typeof item === "string" ? item : `entry ${item.id}`)}
      getItemType={(item) => typeof item}
      drawDistance={120}
      onEndReached={isOpening ? undefined : onEndReached}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT}
      // Just after the list shrinks, FlashList can still ask for a row that is gone.
      renderItem={({ item }: { item?: Day | Entry }) =>
        item === undefined ? null : typeof item === "string" ? (
          <DayHeading day={item} name={dayName(item)} severity={severityByDay.get(item)} isCold={coldDays.has(item)} />
        ) : (
          <View className="pb-2">
            <EntryRow
              entry={item}
              dayName={dayName(dayOf(item.loggedAt))}
              wordsOf={wordsOf}
              showsWholeNote={showsWholeNotes}
              onDelete={deleteEntry}
            />
          </View>
        )
      }
    />
  );
}
