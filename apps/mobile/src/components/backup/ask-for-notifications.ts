import { isSame, type RestorePlan } from "@allergy-diary/domain/backup";
import { requestNotificationPermission } from "~/lib/notifications";

/** A profile's notifications come back with it, but the phone's permission does not. */
export function askForNotifications({ before, after }: RestorePlan) {
  const switchesOf = ({ profile }: RestorePlan["after"]) =>
    [profile?.notifyBrief, profile?.notifyInsights, profile?.notifyReminder].map(Boolean);
  if (switchesOf(after).includes(true) && !isSame(switchesOf(before), switchesOf(after)))
    requestNotificationPermission().catch(() => undefined);
}
