import { backupStatusQuery } from "@allergy-diary/data/backup";
import { dayOf } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDatabase } from "./use-database";
import { useDayName } from "./use-formats";

export const useBackupStatus = () => useQuery(backupStatusQuery(useDatabase())).data;

/** "Last backup: Yesterday", once it is known. */
export function useLastBackupText() {
  const { t } = useTranslation("backup");
  const dayName = useDayName();
  const status = useBackupStatus();
  return status && (status.lastAt ? t("last", { day: dayName(dayOf(status.lastAt)) }) : t("never"));
}
