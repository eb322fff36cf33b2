import { type Day, SEVERITIES } from "@allergy-diary/domain";
import type { NotificationResponse } from "expo-notifications";
import type { NoticeButton, NoticeTap, TimedNotice } from "./notification-types";

// A tap that comes with the app closed carries these names and no data, so they say all that it needs.
const DAILY = "daily";

export const isTimedId = (identifier: string) => identifier.startsWith(DAILY);

export const reminderId = (day: Day) => `${DAILY}-${day}`;

export const reminderDayOf = (identifier: string): Day | undefined => identifier.match(/^daily-([\d-]{10})$/)?.[1];

export function timedId({ kind, day }: TimedNotice) {
  if (!day) return DAILY;
  return kind === "reminder" ? reminderId(day) : `${DAILY}-${kind}-${day}`;
}

export const buttonId = ({ does, isQuiet }: Omit<NoticeButton, "label">) => (isQuiet ? `quiet-${does}` : `${does}`);

export function tapOf({ actionIdentifier, notification: { request, date } }: NotificationResponse): NoticeTap {
  const day = reminderDayOf(request.identifier);
  const isQuiet = actionIdentifier.startsWith("quiet-");
  const severity = SEVERITIES.find((does) => buttonId({ does, isQuiet }) === actionIdentifier);
  if (day && severity !== undefined) return { kind: "answer", answer: { day, severity, deliveredAt: date }, isQuiet };
  const href = actionIdentifier === "log" ? "/log" : String(request.content.data?.href ?? "/");
  return { kind: "open", href, reminderDay: day };
}
