import { dayEntriesQuery, deleteEntry, newId } from "@allergy-diary/data";
import { EMPTY_DRAFT, type Severity } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SeverityPicker } from "~/components/log/severity-picker";
import { Button } from "~/components/ui/button";
import { Heading, Text } from "~/components/ui/text";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useEntrySaver } from "~/hooks/use-entry-actions";
import { openRecord } from "~/lib/navigation";
import { useQuickLogStore } from "~/stores/quick-log-store";

const DOUBLE_TAP_MS = 800;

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
  const db = useDatabase();
  const saveEntry = useEntrySaver();
  const { isPaused } = useQuickLogStore();
  const lastTap = useRef({ id: "", at: -Infinity });

  function log(severity: Severity) {
    // The second half of a double tap rewrites the first's entry, also when the finger lands on a neighbour.
    const at = performance.now();
    const isNew = at - lastTap.current.at > DOUBLE_TAP_MS;
    const id = isNew ? newId() : lastTap.current.id;
    lastTap.current = { id, at };
    const actions = [
      undoAction(() => deleteEntry(db, id)),
      { label: t("quick.addDetails"), onPress: () => openRecord("/log", id) },
    ];
    saveEntry(id, { ...EMPTY_DRAFT, severity }, { isNew }).then(
      () => showToast(t("quick.logged", { severity }), { actions }),
      showWriteFailure,
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Heading variant="strong">{t("quick.question")}</Heading>
          <TodaySoFar />
        </View>
        <Button icon={Plus} label={t("quick.logNow")} onPress={() => router.navigate("/log")} />
      </View>
      <SeverityPicker label={t("quick.question")} disabled={isPaused} onPick={log} />
    </>
  );
}
