import { keptReportChoices } from "@allergy-diary/data/report";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useLanguage } from "~/hooks/use-formats";
import { defaultChoices, type ExportChoices } from "./choices";

/**
 * The question and the tags left out are stored as they change; the other choices start afresh each time. Nothing may
 * be exported until `keptRead` has answered.
 */
export function useExportChoices() {
  const { t } = useTranslation();
  const db = useDatabase();
  const { period } = useLocalSearchParams<{ period?: string }>();
  const [defaults] = useState(defaultChoices(period, useToday(), useLanguage()));
  const keptRead = useQuery(keptReportChoices.query(db));
  const [changes, setChanges] = useState<Partial<ExportChoices>>({});
  const choices = { ...defaults, ...keptRead.data, ...changes };

  function change(changed: Partial<ExportChoices>) {
    setChanges((before) => ({ ...before, ...changed }));
    if (!("question" in changed || "leftOutTags" in changed)) return;
    const { question, leftOutTags } = { ...choices, ...changed };
    keptReportChoices
      .write(db, { question, leftOutTags })
      .catch(() => showToast(t("writeFailed"), { tone: "danger", topic: "reportChoices" }));
  }
  return { choices, change, keptRead };
}
