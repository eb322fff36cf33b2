import { addDays, type Day, dayOf, daysBetween, localDay, localTimestamp } from "../calendar";
import { timestampAt } from "../entry-draft";
import { isTimestamp } from "../records";

/** When the clock was last in doubt: the day that it showed, and the diary's last day then. */
export interface PastDoubt {
  shown: Day;
  lastDay: Day;
}

/** Such an entry can have been for a day of the week before. */
const CATCH_UP_DAYS = 7;

/**
 * When an entry that was logged under a clock that was behind really happened, as far as can be told: on the same date
 * of a later year if that fits, or else as many days later as the clock has jumped.
 */
export function trueTimeOf(loggedAt: string, { shown, lastDay }: PastDoubt, now: Date) {
  const sameDate = [0, 1]
    .map((back) => timestampAt(`${now.getFullYear() - back}${loggedAt.slice(4, 16)}`))
    .filter((guess) => isTimestamp(guess) && dayOf(guess) > shown && dayOf(guess) <= localDay(now))
    .find((guess) => dayOf(guess) >= addDays(lastDay, -CATCH_UP_DAYS));
  const jumped = addDays(dayOf(loggedAt), daysBetween(shown, localDay(now)));
  const guess = sameDate ?? timestampAt(jumped + loggedAt.slice(10, 16));
  return new Date(guess) > now ? localTimestamp(now) : guess;
}
