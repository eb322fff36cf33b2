/** Its words show on a locked screen, so they must hold no health data. */
export interface Notice {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href: string;
}

export interface TimedNotice extends Notice {
  /** `HH:mm` on the device's clock, wherever it is. */
  time: string;
  /** Its one day. Without it, it comes every day. */
  day?: string;
  /** A button that opens the log sheet. */
  logLabel?: string;
}

/** `refused` can be undone only in the system's settings, while `unasked` can still be prompted for. */
export type NotificationAccess = "granted" | "unasked" | "refused" | "unsupported";
