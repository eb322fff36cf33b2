import type { Database } from "@allergy-diary/data";
import { currentAnalysis, settleUnlockNotice, syncConditions, type UnlockNotifier } from "@allergy-diary/data/insights";
import { localDay } from "@allergy-diary/domain";
import type { Analysis } from "@allergy-diary/domain/analysis";
import { api } from "./api";
import { i18n } from "./i18n";
import { cancelNotification, notifyAt, notifyNow } from "./notifications";

const NOTICE_ID = "insights";

const notice = () => ({
  title: i18n.t("insights:notice.title"),
  body: i18n.t("insights:notice.body"),
  href: "/insights",
});

const notifier: UnlockNotifier = {
  show: () => notifyNow(notice()),
  schedule: (moment) => notifyAt(NOTICE_ID, moment, notice()),
  cancel: () => cancelNotification(NOTICE_ID),
};

export const announceUnlock = (db: Database, analysis: Analysis) =>
  settleUnlockNotice(db, analysis, notifier, new Date());

/** For the background task. It does nothing twice, and an unreachable backend does not stop the analysis. */
export async function runInsightJobs(db: Database) {
  await syncConditions(db, api, new Date());
  await announceUnlock(db, await currentAnalysis(db, localDay(new Date())));
}
