import type { Day } from "@allergy-diary/domain";

/** The device's side of one kind of notification. A later one replaces an earlier one with its id. */
export interface Notifier {
  show(id: string): Promise<void>;
  /** False where the device will not deliver it with the app closed. */
  schedule(id: string, moment: Date): Promise<boolean>;
  /** Also takes it back if it was delivered. */
  cancel(id: string): Promise<void>;
}

export const atLocalTime = (day: Day, clockTime: string) => new Date(`${day}T${clockTime}:00`);
