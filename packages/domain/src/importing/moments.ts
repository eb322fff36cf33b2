import { dayFromNumber, dayOf, localTimestamp, offsetOf } from "../calendar";
import { isBlank, isDate, readClock, readOffset, readStamp } from "../spellings";
import type { Reading } from "./reading";
import { cellOf, dateReader, type Row } from "./table";

/** A day without a time is logged at noon, which is the same day on any clock nearby. */
const NOON = 12 * 3600;

const LEAP_YEAR = 2024;

const twoDigits = (number: number) => String(Math.floor(number)).padStart(2, "0");
const hoursAndMinutes = (minutes: number) => `${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}`;

/** Reads when each row was. Where the file states no offset, it is the one that this device's zone had then. */
export function momentReader(headings: string[], reading: Reading) {
  const dateIn = dateReader(headings);
  return (row: Row): { loggedAt: string; hasTime: boolean } | "date" | "noYear" | "time" => {
    const text = dateIn(row, reading.date);
    const stamp = readStamp(text, reading.order);
    if (!stamp) return isDate(`${text} ${LEAP_YEAR}`) ? "noYear" : "date";
    const [timeCell, offsetCell] = [cellOf(row, reading.time), cellOf(row, reading.offset)];
    const clock = isBlank(timeCell) ? stamp : (readClock(timeCell) ?? readStamp(timeCell, reading.order));
    if (!clock || (offsetCell && readOffset(offsetCell) === null)) return "time";

    let day = dayFromNumber(stamp.day);
    if (stamp.unix) {
      const local = localTimestamp(new Date(Date.parse(day) + 1000 * (stamp.seconds ?? 0)));
      if (clock === stamp) return { loggedAt: local, hasTime: true };
      day = dayOf(local);
    }
    const seconds = clock.seconds ?? NOON;
    const written = `${day}T${hoursAndMinutes(seconds / 60)}:${twoDigits(seconds % 60)}.000`;
    const offset = readOffset(offsetCell) ?? clock.offset ?? (stamp.unix ? null : stamp.offset);
    const zone =
      offset === null
        ? offsetOf(localTimestamp(new Date(written)))
        : `${offset < 0 ? "-" : "+"}${hoursAndMinutes(Math.abs(offset))}`;
    return { loggedAt: written + zone, hasTime: clock.seconds !== null };
  };
}
