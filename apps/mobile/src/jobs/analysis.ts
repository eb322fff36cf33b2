import { storeConditions } from "@allergy-diary/data/conditions";
import { currentAnalysis, settleUnlockNotice, type UnlockNotifier } from "@allergy-diary/data/insights";
import { localDay, roundPoint } from "@allergy-diary/domain";
import { i18n } from "~/lib/i18n";
import { cancelNotification, notifyAt, notifyNow } from "~/lib/notifications";
import { afterTouches } from "~/lib/touches";
import { readHomeCard } from "./home-card";
import type { Job, Run } from "./job";

const NOTICE_ID = "insights";

/** The card's days go into the diary first, so that the outlook rests on the very values that Home shows. */
export async function analyse(run: Run) {
  const { point, days } = await readHomeCard(run);
  const known = days.flatMap(({ conditions }) => conditions ?? []);
  if (point) await run.db.transaction((sql) => storeConditions(sql, roundPoint(point), known, new Date()));
  return currentAnalysis(run.db, localDay(new Date()), afterTouches);
}

function notifierFor({ profile }: Run): UnlockNotifier {
  const t = i18n.getFixedT(profile.language, "insights");
  const notice = { title: t("notice.title"), body: t("notice.body"), href: "/insights" };
  return {
    show: () => notifyNow(notice),
    schedule: (moment) => notifyAt(NOTICE_ID, moment, notice),
    cancel: () => cancelNotification(NOTICE_ID),
  };
}

/** Keeps the stored analysis current, and announces its first unlock. */
export const analysisJob: Job = {
  name: "analysis",
  follows: "conditions",
  dueOn: ({ bursts, forecastAt, now }) => [bursts, forecastAt, localDay(now)],
  run: async (run) => settleUnlockNotice(run.db, await analyse(run), notifierFor(run), new Date()),
};
