import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { LoadingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useOnline } from "~/lib/online";

interface NoAnswerYetProps {
  queries: UseQueryResult[];
  failed: string;
  offline: string;
}

/** Stands in a card for answers of the backend that are neither here nor cached. */
export function NoAnswerYet({ queries, failed, offline }: NoAnswerYetProps) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const failures = queries.filter(({ isError }) => isError);
  if (isOnline && failures.length === 0) return <LoadingView />;
  return (
    <View className="gap-3">
      <Text role="alert" tone="soft">
        {isOnline ? failed : offline}
      </Text>
      {failures.length > 0 && (
        <Button
          look="secondary"
          label={t("actions.tryAgain")}
          onPress={() => failures.forEach(({ refetch }) => void refetch())}
        />
      )}
    </View>
  );
}
