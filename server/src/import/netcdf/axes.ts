import { CELLS_PER_DEGREE, COLUMNS, EQUATOR_ROW } from "../../store";
import { TOLERANCE } from "../reach";
import { quoted, Refusal } from "../refusal";
import { MS_PER_DAY, MS_PER_HOUR, timeOfDay } from "../timeline";
import { readWhole, textAttribute, type Variable } from "./variable";

function findAxis(variables: Variable[], kind: string, short: string) {
  const isNamed = (one: Variable) => [kind, short].includes(one.name.toLowerCase());
  const candidates = variables.filter((one) => isNamed(one) || textAttribute(one, "standard_name") === kind);
  // Files converted from GRIB have both the forecast's start, a single value, and the valid times.
  const [axis] = candidates.filter(({ shape }) => shape.length === 1).sort((a, b) => Number(b.shape) - Number(a.shape));
  if (axis?.shape[0] && !/west|south/i.test(textAttribute(axis, "units"))) return axis;
  throw new Refusal(`The file has no ${kind} axis. It needs a regular grid of time and of degrees north and east.`);
}

const MS_PER_UNIT: Record<string, number> = { s: 1000, m: 60_000, h: MS_PER_HOUR, d: MS_PER_DAY };
const EPOCH = /(\d{4})-?(\d\d?)-?(\d\d?)(?:[T ]+(\d\d?)(?::(\d\d?)(?::([\d.]+))?)?)? ?(?:([+-])(\d\d?):?(\d\d)?)?/;

function readTimes(axis: Variable, values = readWhole(axis)) {
  const [units, calendar] = [textAttribute(axis, "units"), textAttribute(axis, "calendar")];
  if (!/^(|standard|(proleptic_)?gregorian)$/i.test(calendar)) {
    throw new Refusal(`Time is in the ${quoted(calendar)} calendar, whose days are not real dates.`);
  }
  const unit = MS_PER_UNIT[/^(second|minute|hour|day)s?\b/i.exec(units)?.[0]?.[0]?.toLowerCase() ?? ""];
  // CAMS Europe gives plain "hours", and the start in the long name.
  const epoch = EPOCH.exec(units) ?? EPOCH.exec(textAttribute(axis, "long_name"));
  if (!unit || !epoch) throw new Refusal(`Time is in ${quoted(units)}; expected the like of "hours since 2026-05-01".`);

  const numbers = epoch.map((part) => Number(part ?? 0));
  const [, year = 0, month = 0, day, hour, minute, second, , zoneHours = 0, zoneMinutes = 0] = numbers;
  const offset = (epoch[7] === "-" ? -1 : 1) * (zoneHours * 60 + zoneMinutes) * 60_000;
  const start = Date.UTC(year, month - 1, day, hour, minute, second) - offset;
  const times = values.map((value) => Math.round((start + value * unit) / 60_000) * 60_000);
  if (times.every((time, at) => time > (times[at - 1] ?? Date.UTC(1900, 0)) && time < Date.UTC(2101, 0))) return times;
  throw new Refusal("The times must rise, and lie between the years 1900 and 2100.");
}

/** The time of the forecast's run, where the file states one. */
function readRun(variables: Variable[], axis: Variable, times: number[]) {
  const described = textAttribute(axis, "long_name");
  // An analysis knows more than any forecast that started before its end.
  if (/^ANALYSIS time from/.test(described)) return times.at(-1);
  if (/^FORECAST time from/.test(described)) return readTimes(axis, [0])[0];
  const isStart = (one: Variable) =>
    /^(forecast_reference_|ref)time$/.test(textAttribute(one, "standard_name") || one.name);
  const start = variables.find((one) => one !== axis && one.shape.every((size) => size === 1) && isStart(one));
  return start && readTimes(start)[0];
}

/** For each grid line, the cells (in tenths of a degree) that lie nearer to it than to any other. */
function nearestCells(degrees: number[], kind: string, limit: number) {
  const direction = Math.sign((degrees[1] ?? Infinity) - (degrees[0] ?? NaN));
  const isSteady = (value: number, at: number) => at === 0 || (value - (degrees[at - 1] ?? NaN)) * direction > 0;
  if (!degrees.every((value, at) => isSteady(value, at) && Math.abs(value) <= limit)) {
    throw new Refusal(`The ${kind}s must be degrees that rise or fall steadily.`);
  }
  const rising = direction > 0 ? degrees : degrees.toReversed();
  const margin = (edge = 0, inner = edge) => Math.max(Math.abs(edge - inner), 1 / CELLS_PER_DEGREE) / 2 + TOLERANCE;
  const first = Math.ceil(((rising[0] ?? NaN) - margin(rising[0], rising[1])) * CELLS_PER_DEGREE);
  const last = Math.floor(((rising.at(-1) ?? NaN) + margin(rising.at(-1), rising.at(-2))) * CELLS_PER_DEGREE);

  const cells = rising.map((): number[] => []);
  for (let tenths = first, line = 0; tenths <= Math.min(last, first + COLUMNS - 1); tenths++) {
    // A cell midway between two lines goes to the lower one, whose own position rounds up to that cell.
    while (((rising[line] ?? NaN) + (rising[line + 1] ?? Infinity)) / 2 + TOLERANCE < tenths / CELLS_PER_DEGREE) line++;
    cells[line]?.push(tenths);
  }
  return direction > 0 ? cells : cells.reverse();
}

export function readAxes(variables: Variable[]) {
  const time = findAxis(variables, "time", "valid_time");
  const [latitude, longitude] = [findAxis(variables, "latitude", "lat"), findAxis(variables, "longitude", "lon")];
  const [times, lats] = [readTimes(time), readWhole(latitude)];
  // A grid may run 359.95, 0.05 or 179.9, −180; unwrapped, it rises throughout.
  const lons: number[] = [];
  for (const lon of readWhole(longitude)) lons.push(lon + 360 * Math.round(((lons.at(-1) ?? lon) - lon) / 360));
  const dimensions = [time, latitude, longitude].map((axis) => axis.dimensions[0] ?? "");
  const allAt = (start: number) => times.every((time) => timeOfDay(time) === start);
  /** Time that is counted in days, and stamped at each one's start or noon, states dates. */
  const areDates = /^day/i.test(textAttribute(time, "units")) && (allAt(0) || allAt(MS_PER_DAY / 2));
  const rowCells = nearestCells(lats, "latitude", 90).map((rows) => rows.filter((row) => Math.abs(row) <= EQUATOR_ROW));
  const columnCells = nearestCells(lons, "longitude", 720);
  return { dimensions, times, areDates, run: readRun(variables, time, times), lats, lons, rowCells, columnCells };
}

export type Axes = ReturnType<typeof readAxes>;
