import { addDays, type Day, daysBetween } from "../calendar";

const UNLOCK = { days: 14, entries: 10 } as const;

export interface Unlock {
  unlocked: boolean;
  daysNeeded: number;
  entriesNeeded: number;
  /** From 0 to 1; the days and the entries count half each. */
  progress: number;
}

export function unlockState(firstDay: Day | null, entries: number, today: Day): Unlock {
  const age = firstDay === null ? 0 : Math.max(0, daysBetween(firstDay, today));
  const daysNeeded = Math.max(0, UNLOCK.days - age);
  const entriesNeeded = Math.max(0, UNLOCK.entries - entries);
  return {
    unlocked: daysNeeded === 0 && entriesNeeded === 0,
    daysNeeded,
    entriesNeeded,
    progress: 1 - (daysNeeded / UNLOCK.days + entriesNeeded / UNLOCK.entries) / 2,
  };
}

/** The day on which waiting alone will unlock the insights; null if they are open or still need entries. */
export const unlockDay = ({ daysNeeded, entriesNeeded }: Unlock, today: Day): Day | null =>
  daysNeeded > 0 && entriesNeeded === 0 ? addDays(today, daysNeeded) : null;
