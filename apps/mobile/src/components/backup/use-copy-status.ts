import { localQuery } from "@allergy-diary/data";
import { copyState } from "@allergy-diary/data/backup";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDatabase } from "~/hooks/use-database";
import { useDayName } from "~/hooks/use-formats";
import { hasCopy } from "~/lib/copy-storage";

/** `isFound` is a copy that this installation has not made or restored, as on a new phone. */
export function useCopyStatus() {
  const db = useDatabase();
  const query = localQuery(["app_state"], ["copyStatus"], async () => {
    const state = await copyState.read(db);
    return { ...state, isFound: !state.isOn && hasCopy() };
  });
  return useQuery(query).data;
}

/** How the copy stands, in a few words. */
export function useCopyStatusText() {
  const { t } = useTranslation("backup");
  const dayName = useDayName();
  const status = useCopyStatus();
  if (!status) return undefined;
  if (status.failure) return t("copy.failed");
  if (status.isFound) return t("found.title");
  return status.written ? t("copy.written", { day: dayName(status.written.on) }) : t("copy.off");
}
