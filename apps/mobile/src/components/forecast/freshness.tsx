import { clockTimeOf, localDay, localTimestamp } from "@allergy-diary/domain";
import { isStale } from "@allergy-diary/domain/places";
import type { UseQueryResult } from "@tanstack/react-query";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Badge } from "~/components/ui/badge";
import { IconButton } from "~/components/ui/button";
import { Text } from "~/components/ui/text";
import { useNow } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { useOnline } from "~/hooks/use-online";
import { palette } from "~/styles/tokens";

interface FreshnessProps {
  query: UseQueryResult;
  onRefresh: () => Promise<unknown>;
}

/** When an answer came, whether it is stale, and a way to ask again. */
export function Freshness({ query: { dataUpdatedAt, isError, isFetching }, onRefresh }: FreshnessProps) {
  const { t } = useTranslation(["forecast", "common"]);
  const formats = useFormats();
  const now = useNow();
  const isOnline = useOnline();
  const updatedAt = new Date(dataUpdatedAt);
  const time = formats.time(clockTimeOf(localTimestamp(updatedAt)));
  const day = localDay(updatedAt);
  const when = day === localDay(now) ? time : `${formats.day(day, "short")}, ${time}`;

  return (
    <View className="min-h-11 shrink grow basis-36 flex-row items-center pl-2">
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 py-1">
        {isStale(updatedAt, now, isOnline) && <Badge tone="chalk" label={t("stale")} />}
        <Text variant="caption" tone="faint" className="shrink text-right">
          {t("updated", { when })}
        </Text>
        {isError && isOnline && (
          <Text role="alert" variant="caption" tone="danger" className="shrink">
            {t("refreshFailed")}
          </Text>
        )}
      </View>
      {isFetching ? (
        <ActivityIndicator aria-label={t("common:loading")} color={palette.faint} className="w-11" />
      ) : isOnline ? (
        <IconButton icon={RotateCw} tone="soft" label={t("refresh")} onPress={() => void onRefresh()} />
      ) : (
        <View className="w-3" />
      )}
    </View>
  );
}
