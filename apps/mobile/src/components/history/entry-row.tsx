import { clockTimeOf, type Entry, SYMPTOMS } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SeverityMark } from "~/components/ui/severity-mark";
import { SwipeToDelete } from "~/components/ui/swipe-to-delete";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useFormats } from "~/hooks/use-formats";
import type { NamedTag } from "~/hooks/use-tags";
import { openRecord } from "~/lib/navigation";

interface EntryRowProps {
  entry: Entry;
  dayName: string;
  tags: ReadonlyMap<string, NamedTag>;
  onDelete: () => Promise<void>;
}

export function EntryRow({ entry, dayName, tags, onDelete }: EntryRowProps) {
  const { t } = useTranslation(["common", "log"]);
  const time = useFormats().time(clockTimeOf(entry.loggedAt));
  const word = t(`severity.${entry.severity}`);
  const details = [
    ...SYMPTOMS.filter((symptom) => entry.symptoms[symptom]).map(
      (symptom) => `${t(`symptom.${symptom}`)}\u00a0${entry.symptoms[symptom]}`,
    ),
    ...entry.triggerTags.flatMap((id) => tags.get(id)?.name ?? []),
    ...(entry.medication ? [t("log:medication")] : []),
  ];
  const spoken = [dayName, t("log:severity.option", { severity: entry.severity, word }), time, ...details, entry.note];

  return (
    <SwipeToDelete onDelete={onDelete}>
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
          {details.length > 0 && (
            <Text variant="detail" tone="soft">
              {details.join(" · ")}
            </Text>
          )}
          {entry.note ? (
            <Text variant="detail" tone="faint" numberOfLines={2}>
              {entry.note}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </SwipeToDelete>
  );
}
