import { dayEntriesQuery } from "@allergy-diary/data";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SeverityPicker } from "~/components/log/severity-picker";
import { Button } from "~/components/ui/button";
import { Heading, Text } from "~/components/ui/text";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useSeverityLogger } from "~/hooks/use-severity-logger";

function TodaySoFar() {
  const { t } = useTranslation(["log", "common"]);
  const { data: entries, isError } = useQuery(dayEntriesQuery(useDatabase(), useToday()));
  function summary() {
    if (!entries) return t(isError ? "common:readFailed.title" : "common:loading");
    if (entries.length === 0) return t("quick.nothingToday");
    const worst = Math.max(...entries.map(({ severity }) => severity));
    return t("quick.today", { severity: worst, entries: t("common:entries", { count: entries.length }) });
  }
  return (
    <Text variant="caption" tone="soft">
      {summary()}
    </Text>
  );
}

/** One tap saves a severity for the present moment. */
export function QuickLog() {
  const { t } = useTranslation(["log", "common"]);
  const log = useSeverityLogger();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Heading variant="strong">{t("quick.question")}</Heading>
          <TodaySoFar />
        </View>
        <Button icon={Plus} label={t("quick.logNow")} onPress={() => router.navigate("/log")} />
      </View>
      <SeverityPicker label={t("quick.question")} onPick={(severity) => void log(severity)} />
    </>
  );
}
