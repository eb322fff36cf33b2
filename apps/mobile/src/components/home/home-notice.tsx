import { useBackupNotice } from "~/components/backup/use-backup-notice";
import { useInsightsNotice } from "~/components/insights/use-insights-notice";
import { Notice } from "~/components/ui/notice";

/** One notice at a time; the next waits until this one is dealt with. */
export function HomeNotice() {
  const notice = [useInsightsNotice(), useBackupNotice()].find(Boolean);
  return notice ? <Notice {...notice} /> : null;
}
