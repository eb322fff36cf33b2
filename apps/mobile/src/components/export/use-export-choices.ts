import { keptReportChoices } from "@allergy-diary/data/report";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useLanguage } from "~/hooks/use-formats";
import { useProfile, useProfileSetter } from "~/hooks/use-profile";
import { defaultChoices, type ExportChoices, type ExportParams } from "./choices";

/**
 * The question and the tags left out are stored as they change; the other choices start afresh each time. Nothing may
 * be exported until `keptRead` has answered.
 */
export function useExportChoices() {
  const { t } = useTranslation();
  const db = useDatabase();
  const params = useLocalSearchParams<ExportParams>();
  const [defaults] = useState(defaultChoices(params, useToday(), useLanguage()));
  const keptRead = useQuery(keptReportChoices.query(db));
  const [changes, setChanges] = useState<Partial<ExportChoices>>({});
  const { leftOutTags } = useProfile();
  const setProfile = useProfileSetter();
  const choices = { ...defaults, ...keptRead.data, leftOutTags, ...changes };

  function change(changed: Partial<ExportChoices>) {
    setChanges((before) => ({ ...before, ...changed }));
    const { question, leftOutTags } = changed;
    if (leftOutTags) setProfile({ leftOutTags });
    if (question === undefined) return;
    keptReportChoices
      .write(db, { question })
      .catch(() => showToast(t("writeFailed"), { tone: "danger", topic: "reportChoices" }));
  }
  return { choices, change, keptRead };
}
