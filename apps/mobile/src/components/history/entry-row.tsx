import type { Entry } from "@allergy-diary/domain";
import Pill from "lucide-react-native/icons/pill";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "~/components/ui/icon";
import { SeverityMark } from "~/components/ui/severity-mark";
import { SwipeToDelete } from "~/components/ui/swipe-to-delete";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { openRecord } from "~/lib/navigation";
import type { EntryWords } from "./use-entry-words";

interface EntryRowProps {
  entry: Entry;
  dayName: string;
  wordsOf: EntryWords;
  showsWholeNote?: boolean;
  onDelete: (id: string) => Promise<unknown>;
}

export const EntryRow = memo(function EntryRow({ entry, dayName, wordsOf, showsWholeNote, onDelete }: EntryRowProps) {
  const { word, severity, time, symptomsAndTags, medicines, impact } = wordsOf(entry);
  const spoken = [dayName, severity, time, ...symptomsAndTags, medicines, impact, entry.note];

  return (
    <SwipeToDelete onDelete={() => onDelete(entry.id)}>
      <Touchable
        aria-label={spoken.filter(Boolean).join(", ")}
        onPress={() => openRecord("/log", entry.id)}
        className="flex-row items-start gap-3 rounded-lg border border-line bg-card p-3"
      >
        <SeverityMark severity={entry.severity} />
        <View className="min-h-9 flex-1 justify-center gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong">{word}</Text>
            <Text variant="detail" tone="faint">
              {time}
            </Text>
          </View>
          {symptomsAndTags.length > 0 && (
            <Text variant="detail" tone="soft">
              {symptomsAndTags.join(" · ")}
            </Text>
          )}
          {medicines && (
            <View className="flex-row items-center gap-1.5">
              <Icon of={Pill} size={14} colour="faint" />
              <Text variant="detail" tone="soft" className="shrink">
                {medicines}
              </Text>
            </View>
          )}
          {impact && (
            <Text variant="detail" tone="soft">
              {impact}
            </Text>
          )}
          {entry.note ? (
            <Text variant="detail" tone="faint" numberOfLines={showsWholeNote ? undefined : 2}>
              {entry.note}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </SwipeToDelete>
  );
});
