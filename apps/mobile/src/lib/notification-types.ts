import type { ReminderAnswer } from "@allergy-diary/data/reminders";
import type { Day, Severity } from "@allergy-diary/domain";

/** Its words show on a locked screen, so they must hold no health data. */
export interface Notice {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href: string;
}

export interface NoticeButton {
  label: string;
  /** `log` opens the form, `open` does what a tap on the notice does, and a severity logs the reminder's day. */
  does: "log" | "open" | Severity;
  /** It leaves the app closed, which only Android allows. */
  isQuiet?: boolean;
}

export interface TimedNotice extends Notice {
  /** All notices of a kind have the same buttons. */
  kind: "morning" | "reminder";
  /** `HH:mm` on the device's clock, wherever it is. */
  time: string;
  /** Its one day. Without it, it comes every day. */
  day?: Day;
  buttons: NoticeButton[];
}

export type NoticeTap =
  { kind: "open"; href: string; reminderDay?: Day } | { kind: "answer"; answer: ReminderAnswer; isQuiet: boolean };

/** `refused` can be undone only in the system's settings, while `unasked` can still be prompted for. */
export type NotificationAccess = "granted" | "unasked" | "refused" | "unsupported";
