import { believableDays, type Day } from "../calendar";

/** What the diary holds after the last believable day. */
export interface DaysAhead {
  count: number;
  last: Day | null;
}

/** The person's word, given `on` a day, that the clock is right although the diary went up to `last`. */
export interface ClockConfirmation {
  on: Day;
  last: Day;
}

interface Evidence {
  ahead: DaysAhead;
  onboardedOn: Day;
  confirmation: ClockConfirmation | null;
}

/**
 * One stray day in the future is a wrong entry. Several days, or a diary that was begun there, more likely mean a clock
 * that is behind. Gives the diary's last day while the clock is in doubt.
 */
export function doubtClock({ ahead: { count, last }, onboardedOn, confirmation }: Evidence, today: Day) {
  const { to } = believableDays(today);
  if (!last || (count < 2 && onboardedOn <= to)) return null;
  const isConfirmed = confirmation && confirmation.on <= to && confirmation.last >= last;
  return isConfirmed ? null : { lastDay: last };
}
