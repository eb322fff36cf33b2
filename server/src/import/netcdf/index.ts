import { cellOf } from "../../store";
import { DayTable, finalLast, layoutOf } from "../day-table";
import type { ImportOptions } from "../options";
import { refuseDoubts, unitBySize } from "../plausibility";
import { Refusal } from "../refusal";
import type { SourceFile } from "../source-file";
import { isDaily, MS_PER_DAY, MS_PER_HOUR, runOf, type Timeline, timelineOf, zoneOf } from "../timeline";
import { type Axes, readAxes } from "./axes";
import { checkShape, readBand } from "./band";
import { findInputs } from "./inputs";
import type { NetcdfFile, Range } from "./variable";

/** More would keep the store's one writer busy for many minutes. A Europe-wide forecast is about 1.2 million. */
const MAX_CELL_DAYS = 40_000_000;

/** The grid is read in bands of rows, one variable at a time, so that memory does not grow with the file. */
const VALUES_PER_BAND = 12_000_000;
const POINTS_PER_BAND = 150_000;

/** Each point of some rows, on its own zone's calendar. */
function timelineFinder({ times, lats, lons }: Axes) {
  const daily = isDaily(times);
  // A day's value keeps its date, unless it is stamped late in the UTC day: that is the next one's start, further east.
  const keepsDates =
    daily && times.every((time) => time % MS_PER_DAY <= MS_PER_DAY / 2 || time % MS_PER_HOUR > MS_PER_HOUR / 2);
  const byZone = new Map<string, Timeline>();
  return ([from, to]: Range) =>
    lats.slice(from, to).flatMap((lat) =>
      lons.map((lon) => {
        const zone = keepsDates ? "" : zoneOf({ lat, lon });
        const timeline = byZone.get(zone) ?? timelineOf(times, daily, zone);
        byZone.set(zone, timeline);
        return timeline;
      }),
    );
}

function understand(file: NetcdfFile, options: ImportOptions): SourceFile {
  if (options.position || options.radius !== undefined) {
    throw new Refusal("A NetCDF file gives its own grid, so --lat, --lon and --radius do not apply.");
  }
  const axes = readAxes(file.variables);
  const { times, lats, lons, rowCells, columnCells } = axes;
  const gridded = file.variables.filter(({ dimensions }) => axes.dimensions.every((name) => dimensions.includes(name)));
  const { inputs, unknown } = findInputs(gridded, options);
  if (inputs.length === 0) {
    throw new Refusal(
      `No variable holds a known reading over time, latitude and longitude (unknown: ${unknown.join(", ") || "none"}). ` +
        "Say what one holds, as in --column NAME=grass.",
    );
  }
  for (const { variable } of inputs.flatMap(({ parts }) => parts)) checkShape(variable, axes);

  const utcDays = new Set(times.map((time) => Math.floor(time / MS_PER_DAY)));
  const cellDays = rowCells.flat().length * columnCells.flat().length * utcDays.size;
  if (cellDays > MAX_CELL_DAYS) {
    const [size, limit] = [cellDays, MAX_CELL_DAYS].map((count) => Math.ceil(count / 1e6));
    throw new Refusal(
      `The file would fill ${size} million cell-days, and the limit is ${limit}. Split it by area or time.`,
    );
  }

  // A place's day may be the one before or after the UTC day.
  const firstDay = Math.floor((times[0] as number) / MS_PER_DAY) - 1;
  const dayCount = Math.floor((times.at(-1) as number) / MS_PER_DAY) + 2 - firstDay;
  const layout = layoutOf(inputs);
  const pointsPerBand = Math.min(
    POINTS_PER_BAND,
    VALUES_PER_BAND / Math.max(times.length, dayCount * layout.parts.length),
  );
  const bandRows = Math.min(lats.length, Math.max(1, Math.floor(pointsPerBand / lons.length)));
  const timelinesOf = timelineFinder(axes);
  const run = runOf(times[0] as number, times.at(-1) as number, options.run?.getTime() ?? axes.run);
  const origin = { measured: options.source === "measured", distanceKm: 0, run };
  /** The highest value so far of each variable that states no unit. */
  const peaks = new Map(inputs.filter(({ parts }) => !parts[0]?.unit).map((input) => [input, 0]));

  return {
    parts: layout.parts,
    notes: unknown.length > 0 ? [`Variables left out: ${unknown.join(", ")}.`] : [],
    close: file.close,
    *rows(onProgress, shortDays) {
      const band = new Float32Array(bandRows * lons.length * times.length);
      for (let top = 0; top < lats.length; top += bandRows) {
        const rows: Range = [top, Math.min(top + bandRows, lats.length)];
        const report = (share: number) => onProgress((top + share * (rows[1] - top)) / lats.length);
        const timelines = timelinesOf(rows);
        const table = new DayTable(layout, timelines.length, firstDay, dayCount, shortDays);
        inputs.toSorted(finalLast).forEach((input, done) => {
          const seriesAt = readBand(input, axes, rows, band);
          const peak = peaks.get(input);
          if (peak !== undefined)
            peaks.set(
              input,
              band
                .subarray(0, timelines.length * times.length)
                .reduce((most, value) => (value > most ? value : most), peak),
            );
          timelines.forEach((timeline, point) => table.add(point, input, seriesAt(point), timeline));
          report((done + 1) / inputs.length / 2);
        });

        for (let row = top; row < rows[1]; row++) {
          for (const lat of rowCells[row] ?? []) {
            for (const [column, cells] of columnCells.entries()) {
              const point = (row - top) * lons.length + column;
              for (const lon of cells) yield* table.rows(point, cellOf(lat, lon), origin);
            }
          }
          report(0.5 + (row + 1 - top) / (rows[1] - top) / 2);
        }
      }
      refuseDoubts(
        [...peaks].map(([{ quantity, parts }, peak]) => [
          parts[0]?.variable.name ?? "",
          unitBySize(quantity, peak, false),
        ]),
      );
    },
  };
}

export function openNetcdf(file: NetcdfFile, options: ImportOptions) {
  try {
    return understand(file, options);
  } catch (error) {
    file.close();
    throw error;
  }
}
