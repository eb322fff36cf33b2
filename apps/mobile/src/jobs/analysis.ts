import { storeConditions } from "@allergy-diary/data/conditions";
import {
  currentAnalysis,
  type Notifier,
  settleQuestionOffer,
  settleSeasonNotices,
  settleUnlockNotice,
} from "@allergy-diary/data/insights";
import { localDay, roundPoint } from "@allergy-diary/domain";
import { i18n } from "~/lib/i18n";
import type { Notice } from "~/lib/notification-types";
import { cancelNotification, notifyAt, notifyNow } from "~/lib/notifications";
import { afterTouches } from "~/lib/touches";
import { readHomeCard } from "./home-card";
import type { Job, Run } from "./job";

/** The card's days go into the diary first, so that the outlook rests on the very values that Home shows. */
export async function analyse(run: Run) {
  const { point, days } = await readHomeCard(run);
  const known = days.flatMap(({ conditions }) => conditions ?? []);
  if (point) await run.db.transaction((sql) => storeConditions(sql, roundPoint(point), known, new Date()));
  return currentAnalysis(run.db, localDay(new Date()), afterTouches);
}

const notifierOf = (notice: Notice): Notifier => ({
  show: (id) => notifyNow(notice, id),
  schedule: (id, moment) => notifyAt(id, moment, notice),
  cancel: cancelNotification,
});

/** Keeps the stored analysis current, and with it all that is announced from it. No notification holds health data. */
export const analysisJob: Job = {
  name: "analysis",
  follows: "conditions",
  dueOn: ({ bursts, forecastAt, now }) => [bursts, forecastAt, localDay(now)],
  async run(run) {
    const analysis = await analyse(run);
    const t = i18n.getFixedT(run.profile.language, ["insights", "season"]);
    const unlock = { title: t("notice.title"), body: t("notice.body"), href: "/insights" };
    const season = { title: t("season:notification.title"), body: t("season:notification.body"), href: "/" };
    await settleUnlockNotice(run.db, analysis, notifierOf(unlock), new Date());
    await settleSeasonNotices(run.db, analysis, notifierOf(season), new Date());
    await settleQuestionOffer(run.db, analysis);
  },
};
