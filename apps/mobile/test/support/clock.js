import { backend } from "./backend";
import { phone, phoneState, processState } from "./phone";

const RealDate = Date;
const HOME_ZONE = process.env.TZ;
const [MINUTE, DAY] = [60_000, 86_400_000];

// Hermes keeps the offsets of the 32 spans that it used last, each of 19 days or more, whatever the zone is by now.
const [SPANS_KEPT, SPAN] = [32, 19 * DAY];
const zonesOfSpans = new Map();

// Setting `phone.timeZone` is a flight.
phoneState(() => ({ timeZone: HOME_ZONE }));
processState(() => zonesOfSpans.clear());

function cachedZoneAt(time) {
  const span = Math.floor(time / SPAN);
  const zone = zonesOfSpans.get(span) ?? phone.timeZone;
  zonesOfSpans.delete(span);
  zonesOfSpans.set(span, zone);
  if (zonesOfSpans.size > SPANS_KEPT) zonesOfSpans.delete(zonesOfSpans.keys().next().value);
  return zone;
}

const wallClocks = new Map();

/** `YYYY-MM-DD HH:mm:ss`, as the system's own clock shows a moment. */
export function wallClockAt(time, timeZone = phone.timeZone) {
  if (!wallClocks.has(timeZone))
    wallClocks.set(timeZone, new Intl.DateTimeFormat("sv", { dateStyle: "short", timeStyle: "medium", timeZone }));
  return wallClocks.get(timeZone).format(time);
}

const { getTimezoneOffset } = RealDate.prototype;

/** How far local time is ahead of UTC, as Hermes has it. */
function offsetAt(time) {
  if (Number.isNaN(time)) return NaN;
  const zone = cachedZoneAt(time);
  if (zone === HOME_ZONE) return -getTimezoneOffset.call(new RealDate(time)) * MINUTE;
  return RealDate.parse(`${wallClockAt(time, zone).replace(" ", "T")}Z`) - Math.floor(time / 1000) * 1000;
}

/** A skipped or repeated hour is read with the offset from before the change. */
function fromWallClock(wall) {
  const [before, after] = [wall - offsetAt(wall - DAY), wall - offsetAt(wall + DAY)];
  return [before, after].find((time) => time + offsetAt(time) === wall) ?? before;
}

const asWallClock = (date) => new RealDate(date.getTime() + offsetAt(date.getTime()));

RealDate.prototype.getTimezoneOffset = function () {
  return -offsetAt(this.getTime()) / MINUTE;
};
for (const field of ["FullYear", "Month", "Date", "Day", "Hours", "Minutes"]) {
  RealDate.prototype[`get${field}`] = function () {
    return asWallClock(this)[`getUTC${field}`]();
  };
  if (field === "Day") continue;
  RealDate.prototype[`set${field}`] = function (...values) {
    return this.setTime(fromWallClock(asWallClock(this)[`setUTC${field}`](...values)));
  };
}

let clockOffset = 0;
const now = () => RealDate.now() + clockOffset;

function timeOf(args) {
  if (args.length === 0) return now();
  if (args.length > 1) return fromWallClock(RealDate.UTC(...args));
  const [value] = args;
  return typeof value === "string" && /T[\d:.]+$/.test(value) ? fromWallClock(RealDate.parse(`${value}Z`)) : value;
}

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, kind) => Reflect.construct(target, [timeOf(args)], kind),
  get: (target, key) => (key === "now" ? now : target[key]),
});

/** Sets the phone's clock alone, which runs on from there. */
export const setPhoneClock = (moment) => void (clockOffset = new Date(moment) - RealDate.now());

/** Sets the phone's clock and the backend's; both run on from there. */
export function setClock(moment) {
  setPhoneClock(moment);
  backend.setNow(moment);
}
