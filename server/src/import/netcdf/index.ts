import { cellOf } from "../../store";
import { DayTable, finalLast, layoutOf, type SourceFile } from "../day-table";
import type { ImportOptions } from "../options";
import { UnitCheck } from "../plausibility";
import { Faults, Refusal } from "../refusal";
import { runOf, type Timeline, timelineOf, utcDay, zoneOf } from "../timeline";
import { type Axes, readAxes } from "./axes";
import { checkShape, readBand } from "./band";
import { findInputs } from "./inputs";
import type { Range, Variable } from "./variable";

/** More would keep the store's one writer busy for many minutes. A Europe-wide forecast is about 1.2 million. */
const MAX_CELL_DAYS = 40_000_000;

/** The grid is read in bands of rows, one variable at a time, so that memory does not grow with the file. */
const VALUES_PER_BAND = 12_000_000;
const POINTS_PER_BAND = 150_000;

/** Each point of some rows, on its own zone's calendar. */
function timelineFinder({ times, lats, lons, areDates }: Axes, { daily }: ImportOptions) {
  const moments = times.map((written) => ({ written, offset: areDates ? NaN : 0 }));
  const byZone = new Map<string, Timeline>();
  return ([from, to]: Range) =>
    lats.slice(from, to).flatMap((lat) =>
      lons.map((lon) => {
        const zone = areDates ? "" : zoneOf({ lat, lon });
        const timeline = byZone.get(zone) ?? timelineOf(moments, { lat, lon }, areDates || daily);
        byZone.set(zone, timeline);
        return timeline;
      }),
    );
}

export function readNetcdf(variables: Variable[], options: ImportOptions): SourceFile {
  if (options.position || options.radius !== undefined) {
    throw new Refusal("A NetCDF file gives its own grid, so --lat, --lon and --radius do not apply.");
  }
  const axes = readAxes(variables);
  const { times, lats, lons, rowCells, columnCells } = axes;
  const gridded = variables.filter(({ dimensions }) => axes.dimensions.every((name) => dimensions.includes(name)));
  const { inputs, notes } = findInputs(gridded, options);
  for (const { variable } of inputs.flatMap(({ parts }) => parts)) checkShape(variable, axes);

  const cellDays = rowCells.flat().length * columnCells.flat().length * new Set(times.map(utcDay)).size;
  if (cellDays > MAX_CELL_DAYS) {
    const [size, limit] = [cellDays, MAX_CELL_DAYS].map((count) => Math.ceil(count / 1e6));
    throw new Refusal(
      `The file would fill ${size} million cell-days, and the limit is ${limit}. Split it by area or time.`,
    );
  }

  const [first = 0, last = 0] = [times[0], times.at(-1)];
  // A place's day may be the one before or after the UTC day.
  const [firstDay, dayCount] = [utcDay(first) - 1, utcDay(last) - utcDay(first) + 3];
  const layout = layoutOf(inputs);
  const valuesPerPoint = Math.max(times.length, dayCount * layout.parts.length);
  const pointsPerBand = Math.min(POINTS_PER_BAND, VALUES_PER_BAND / valuesPerPoint);
  const bandRows = Math.min(lats.length, Math.max(1, Math.floor(pointsPerBand / lons.length)));
  const timelinesOf = timelineFinder(axes, options);
  const run = runOf(first, last, options.run?.getTime() ?? axes.run);
  const origin = { measured: options.source === "measured", distanceKm: 0, run };

  function* rows(onProgress: (share: number) => void) {
    const band = new Float32Array(bandRows * lons.length * times.length);
    const unitCheck = new UnitCheck();
    const checked = inputs.toSorted(finalLast).map((input) => ({ input, faults: new Faults() }));
    for (let top = 0; top < lats.length; top += bandRows) {
      const rows: Range = [top, Math.min(top + bandRows, lats.length)];
      const report = (share: number) => onProgress((top + share * (rows[1] - top)) / lats.length);
      const timelines = timelinesOf(rows);
      const table = new DayTable(layout, timelines.length, firstDay, dayCount, notes);
      checked.forEach(({ input, faults }, done) => {
        const seriesAt = readBand(input, axes, rows, band, faults, options);
        const [part] = input.parts;
        timelines.forEach((timeline, point) => {
          const samples = seriesAt(point);
          if (!part.unit) for (const value of samples) unitCheck.observe(part, value);
          table.add(point, input, samples, timeline);
        });
        report((done + 1) / inputs.length / 2);
      });

      for (let row = top; row < rows[1]; row++) {
        for (const lat of rowCells[row] ?? []) {
          for (const [column, cells] of columnCells.entries()) {
            for (const lon of cells) yield* table.rows((row - top) * lons.length + column, cellOf(lat, lon), origin);
          }
        }
        report(0.5 + (row + 1 - top) / (rows[1] - top) / 2);
      }
    }
    for (const note of checked.flatMap(({ faults }) => faults.settle(lats.length * lons.length * times.length)))
      notes.add(note);
    unitCheck.settle();
  }
  return { parts: layout.parts, notes, rows };
}
