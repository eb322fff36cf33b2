import { CELLS_PER_DEGREE, COLUMNS, EQUATOR_ROW } from "../../store";
import { TOLERANCE } from "../reach";
import { quoted, Refusal } from "../refusal";
import { MS_PER_DAY, MS_PER_HOUR, timeOfDay } from "../timeline";
import { readWhole, textAttribute, type Variable } from "./variable";

const NAMES = { latitude: ["lat"], longitude: ["lon"], time: ["valid_time"] };

function findAxis(variables: Variable[], kind: keyof typeof NAMES) {
  const candidates = variables.filter(
    (variable) =>
      [kind, ...NAMES[kind]].includes(variable.name.toLowerCase()) || textAttribute(variable, "standard_name") === kind,
  );
  // Files converted from GRIB have both the forecast's start, a single value, and the valid times.
  const [axis] = candidates
    .filter(({ shape }) => shape.length === 1)
    .sort((a, b) => Number(b.shape[0]) - Number(a.shape[0]));
  if (!axis?.shape[0]) {
    throw new Refusal(`The file has no ${kind} axis. Only a regular grid of latitude, longitude and time can be read.`);
  }
  return axis;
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

  const [, year = 0, month = 0, day, hour, minute, second, , zoneHours = 0, zoneMinutes = 0] = epoch.map((part) =>
    Number(part ?? 0),
  );
  const offset = (epoch[7] === "-" ? -1 : 1) * (zoneHours * 60 + zoneMinutes) * 60_000;
  const start = Date.UTC(year, month - 1, day, hour, minute, second) - offset;
  const times = values.map((value) => Math.round((start + value * unit) / 60_000) * 60_000);
  if (!times.every((time, at) => time > (times[at - 1] ?? Date.UTC(1900, 0)) && time < Date.UTC(2101, 0))) {
    throw new Refusal("The times must rise, and lie between the years 1900 and 2100.");
  }
  return times;
}

/** The time of the forecast's run, where the file states one. */
function readRun(variables: Variable[], axis: Variable, times: number[]) {
  const described = textAttribute(axis, "long_name");
  // An analysis knows more than any forecast that started before its end.
  if (/^ANALYSIS time from/.test(described)) return times.at(-1);
  if (/^FORECAST time from/.test(described)) return readTimes(axis, [0])[0];
  const start = variables.find(
    (variable) =>
      variable !== axis &&
      variable.shape.every((size) => size === 1) &&
      /^(forecast_reference_time|reftime)$/.test(textAttribute(variable, "standard_name") || variable.name),
  );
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
  const time = findAxis(variables, "time");
  const [latitude, longitude] = [findAxis(variables, "latitude"), findAxis(variables, "longitude")];
  const turned = [latitude, longitude].find((axis) => /west|south/i.test(textAttribute(axis, "units")));
  if (turned) throw new Refusal(`${quoted(turned.name)} must be in degrees north or east.`);
  const lats = readWhole(latitude);
  // A grid may run 359.95, 0.05 or 179.9, −180; unwrapped, it rises throughout.
  const lons: number[] = [];
  for (const lon of readWhole(longitude)) lons.push(lon + 360 * Math.round(((lons.at(-1) ?? lon) - lon) / 360));
  const times = readTimes(time);
  return {
    dimensions: [time, latitude, longitude].map((axis) => axis.dimensions[0] ?? ""),
    times,
    /** Time that is counted in days, and stamped at each one's start or noon, states dates. */
    areDates:
      /^day/i.test(textAttribute(time, "units")) &&
      [0, MS_PER_DAY / 2].some((start) => times.every((time) => timeOfDay(time) === start)),
    run: readRun(variables, time, times),
    lats,
    lons,
    rowCells: nearestCells(lats, "latitude", 90).map((cells) => cells.filter((row) => Math.abs(row) <= EQUATOR_ROW)),
    columnCells: nearestCells(lons, "longitude", 720),
  };
}

export type Axes = ReturnType<typeof readAxes>;
