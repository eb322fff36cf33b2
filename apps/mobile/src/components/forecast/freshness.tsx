import { clockTimeOf, localDay, localTimestamp } from "@allergy-diary/domain";
import { isStale } from "@allergy-diary/domain/places";
import type { UseQueryResult } from "@tanstack/react-query";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Badge } from "~/components/ui/badge";
import { IconButton } from "~/components/ui/button";
import { Text } from "~/components/ui/text";
import { useNow } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { useOnline } from "~/lib/online";
import { palette } from "~/styles/tokens";

/** When an answer came, whether it is stale, and whether the last try failed. */
export function LastUpdated({ query: { dataUpdatedAt, isError } }: { query: UseQueryResult }) {
  const { t } = useTranslation("forecast");
  const formats = useFormats();
  const now = useNow();
  const isOnline = useOnline();
  const updatedAt = new Date(dataUpdatedAt);
  const time = formats.time(clockTimeOf(localTimestamp(updatedAt)));
  const day = localDay(updatedAt);
  const when = day === localDay(now) ? time : `${formats.day(day, "short")}, ${time}`;

  return (
    <>
      {isStale(updatedAt, now, isOnline) && <Badge tone="chalk" label={t("stale")} />}
      <Text variant="caption" tone="faint" className="shrink">
        {t("updated", { when })}
      </Text>
      {isError && isOnline && (
        <Text role="alert" variant="caption" tone="danger" className="shrink">
          {t("refreshFailed")}
        </Text>
      )}
    </>
  );
}

export function RefreshButton({ query, onRefresh }: { query: UseQueryResult; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation(["forecast", "common"]);
  const isOnline = useOnline();
  if (query.isFetching)
    return <ActivityIndicator aria-label={t("common:loading")} color={palette.faint} className="w-11" />;
  return isOnline && <IconButton icon={RotateCw} tone="soft" label={t("refresh")} onPress={() => void onRefresh()} />;
}
