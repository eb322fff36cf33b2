import { addDays, type Day, dayOf } from "../calendar";
import type { Conditions } from "../records";
import type { RiskScore } from "../scores";

export const FORECAST_DAYS = 5;

const HOUR_MS = 3_600_000;
const STALE_AFTER_MS = 6 * HOUR_MS;

export type ForecastDay = Conditions & { timeZone?: string };

/** One of the five days from a place's today. Its conditions are null once the last answer no longer reaches it. */
export interface DayAhead {
  date: Day;
  conditions: Conditions | null;
}

// Building a formatter takes milliseconds on a phone.
const calendars = new Map<string, Intl.DateTimeFormat | null>();

function calendarOf(timeZone: string) {
  if (!calendars.has(timeZone)) {
    try {
      const digits = { year: "numeric", month: "2-digit", day: "2-digit" } as const;
      calendars.set(timeZone, new Intl.DateTimeFormat("en-US", { ...digits, timeZone }));
    } catch {
      // An older phone does not know the newest zones.
      calendars.set(timeZone, null);
    }
  }
  return calendars.get(timeZone);
}

/** The date at a place: by its time zone, or else by the sun. */
export function todayAt({ timeZone, lon }: Pick<ForecastDay, "timeZone" | "lon">, now: Date): Day {
  const calendar = timeZone && calendarOf(timeZone);
  if (!calendar) return dayOf(new Date(+now + Math.round(lon / 15) * HOUR_MS).toISOString());
  const [month, day, year] = calendar.format(now).split("/");
  return `${year}-${month}-${day}`;
}

/** The five days from the place's today, however old the answer is. */
export function daysAhead(answer: readonly ForecastDay[], now: Date): DayAhead[] {
  const [first] = answer;
  if (!first) return [];
  const byPhone = todayAt(first, now);
  // The answer began on the place's today, so an earlier date means that the phone's clock is behind.
  const today = byPhone > first.date ? byPhone : first.date;
  return Array.from({ length: FORECAST_DAYS }, (_, step) => {
    const date = addDays(today, step);
    return { date, conditions: answer.find((day) => day.date === date) ?? null };
  });
}

/** An update that lies in the future counts too: the clock was changed, so its age is unknown. */
export const isStale = (updatedAt: Date, now: Date, isOnline: boolean) =>
  !isOnline || Math.abs(+now - +updatedAt) > STALE_AFTER_MS;

/** The source of the reading that a score rests on. The dust mite risk follows from the weather. */
export const scoreSource = ({ source }: Conditions, { driver }: Pick<RiskScore, "driver">) =>
  driver === "dustMite" ? source.weather : source.pollen;
