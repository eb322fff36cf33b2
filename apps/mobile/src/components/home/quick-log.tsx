import { dayEntriesQuery, lastDetailedEntryQuery, usesQuery } from "@allergy-diary/data";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FollowUp } from "~/components/log/follow-up";
import { SeverityPicker } from "~/components/log/severity-picker";
import { useSeverityLogger } from "~/components/log/use-severity-logger";
import { Heading, Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useTextScale } from "~/lib/text-scale";
import { textSizes } from "~/styles/tokens";

function TodaySoFar() {
  const { t } = useTranslation(["log", "common"]);
  const { data: entries, isError } = useQuery(dayEntriesQuery(useDatabase(), useToday()));
  function summary() {
    if (!entries) return t(isError ? "common:readFailed.title" : "common:loading");
    if (entries.length === 0) return t("quick.nothingToday");
    const worst = Math.max(...entries.map(({ severity }) => severity));
    return entries.length === 1
      ? t("quick.todayOnce", { severity: worst })
      : t("quick.todayWorst", { severity: worst, count: entries.length });
  }
  return (
    <Text variant="caption" tone="soft">
      {summary()}
    </Text>
  );
}

/** Quiet, since the numbers beside it are the quick way. */
function FormButton() {
  const { t } = useTranslation("log");
  const db = useDatabase();
  const captionHeight = textSizes.caption[1] * useTextScale() + 4;
  // What a new form needs is kept read, so that it opens in one drawing.
  useQuery({ ...lastDetailedEntryQuery(db), notifyOnChangeProps: [] });
  useQuery({ ...usesQuery(db), notifyOnChangeProps: [] });
  return (
    <View>
      <Touchable
        aria-label={t("quick.logNow")}
        accessibilityHint={t("quick.withDetails")}
        onPress={() => router.navigate("/log")}
        className="items-center rounded-md border border-line px-4 pt-1"
        style={{ paddingBottom: captionHeight }}
      >
        <Text variant="control">{t("quick.logNow")}</Text>
      </Touchable>
      {/* It lies on the button as its hint, and is no part of its name. */}
      <View
        aria-hidden
        pointerEvents="none"
        className="items-center px-3"
        style={{ height: captionHeight, marginTop: -captionHeight }}
      >
        <Text variant="caption" tone="faint">
          {t("quick.withDetails")}
        </Text>
      </View>
    </View>
  );
}

/** One tap saves a severity for the present moment. */
export function QuickLog() {
  const { t } = useTranslation("log");
  const log = useSeverityLogger();
  return (
    <>
      <FollowUp />
      <View className="-mt-1 flex-row items-center justify-between gap-x-3">
        <View className="shrink">
          <Heading variant="strong">{t("quick.question")}</Heading>
          <TodaySoFar />
        </View>
        <FormButton />
      </View>
      <SeverityPicker label={t("quick.question")} onPick={(severity) => void log(severity)} />
    </>
  );
}
