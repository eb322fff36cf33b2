import { planReminders } from "@allergy-diary/data/briefs";
import { localDay, type Profile } from "@allergy-diary/domain";
import { i18n } from "~/lib/i18n";
import type { TimedNotice } from "~/lib/notification-types";
import { setTimedNotices } from "~/lib/notifications";
import type { Job } from "./job";

function morningNotice({ language, briefTime: time }: Profile): TimedNotice {
  const t = i18n.getFixedT(language, "briefs");
  return { title: t("notice.title"), body: t("notice.body"), logLabel: t("notice.log"), href: "/", time };
}

function reminderOn(day: string, { language, reminderTime: time }: Profile): TimedNotice {
  const t = i18n.getFixedT(language, "reminder");
  return { title: t("notice.title"), body: t("notice.body"), href: "/", time, day };
}

/** Leaves the morning notification and two weeks of reminders with the system, since the app may not run again. */
export const notificationsJob: Job = {
  name: "notifications",
  dueOn: ({ profile, saves, now }) => [
    profile,
    // At once, and not after the burst: the app is often closed straight after a tap.
    profile.notifyReminder && saves,
    localDay(now),
    now.getTimezoneOffset(),
  ],
  async run({ db, profile, causes }) {
    const days = await planReminders(db, profile.notifyReminder, localDay(new Date()));
    const notices = [
      ...(profile.notifyBrief ? [morningNotice(profile)] : []),
      ...days.map((day) => reminderOn(day, profile)),
    ];
    // Android forgets the alarms of an app that was force-stopped, yet still lists them.
    await setTimedNotices(notices, { afresh: causes.has("opening") });
  },
};
