import { isDayLogged, planReminders } from "@allergy-diary/data/reminders";
import { type Day, isMisdated, localDay, type Profile } from "@allergy-diary/domain";
import { morningDays } from "@allergy-diary/domain/reminders";
import { formatsFor } from "@allergy-diary/locales/formats";
import { Platform } from "react-native";
import { i18n, localeOf } from "~/lib/i18n";
import type { TimedNotice } from "~/lib/notification-types";
import { setTimedNotices, shownReminderDays, withdrawReminder } from "~/lib/notifications";
import { appLockSetting } from "~/stores/lock-store";
import type { Job, Run } from "./job";

const GOOD_DAYS = [0, 1] as const;

function morningNotices(profile: Profile, today: Day): TimedNotice[] {
  if (!profile.notifyBrief) return [];
  const t = i18n.getFixedT(profile.language, "briefs");
  const notice: TimedNotice = {
    kind: "morning",
    title: t("notice.title"),
    body: t("notice.body"),
    href: "/",
    time: profile.briefTime,
    buttons: [{ label: t("notice.log"), does: "log" }],
  };
  return morningDays(profile, today)?.map((day) => ({ ...notice, day })) ?? [notice];
}

async function reminderNotices({ db, profile }: Run, today: Day): Promise<TimedNotice[]> {
  const t = i18n.getFixedT(profile.language, ["reminder", "common"]);
  // iOS starts no JavaScript for a button that leaves an ended app closed, and a lock must have its say.
  const isQuiet = Platform.OS === "android" && !(await appLockSetting.read(db));
  const buttons: TimedNotice["buttons"] = [
    ...GOOD_DAYS.map((severity) => ({ label: t(`common:severity.${severity}`), does: severity, isQuiet })),
    { label: t("notice.other"), does: "open" },
  ];
  return (await planReminders(db, profile, today)).map((day) => ({
    kind: "reminder",
    title: t("notice.title"),
    // It may be read next morning, or lie among others.
    body: `${formatsFor(localeOf(profile.language)).day(day, "withWeekday")} · ${t("notice.body")}`,
    href: "/",
    time: profile.reminderTime,
    day,
    buttons,
  }));
}

async function withdrawNeedless({ db, profile }: Run, today: Day) {
  for (const day of await shownReminderDays())
    if (!profile.notifyReminder || isMisdated(day, today) || (await isDayLogged(db, day))) await withdrawReminder(day);
}

/** Leaves the morning notification and two weeks of reminders with the system, since the app may not run again. */
export const notificationsJob: Job = {
  name: "notifications",
  dueOn: ({ profile, saves, now, isLockOn }) => [
    profile,
    // At once, and not after the burst: the app is often closed straight after a tap.
    profile.notifyReminder && saves,
    isLockOn,
    localDay(now),
    now.getTimezoneOffset(),
  ],
  async run(run) {
    const today = localDay(new Date());
    await withdrawNeedless(run, today);
    const notices = [...morningNotices(run.profile, today), ...(await reminderNotices(run, today))];
    // Android forgets the alarms of an app that was force-stopped, yet still lists them.
    await setTimedNotices(notices, { afresh: run.causes.has("opening") });
  },
};
