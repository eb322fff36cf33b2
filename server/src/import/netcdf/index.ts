import { cellOf } from "../../store";
import { DayTable, finalLast, layoutOf, type OnProgress, type SourceFile } from "../day-table";
import type { ImportOptions } from "../options";
import { UnitCheck } from "../plausibility";
import { Faults, quoted, Refusal } from "../refusal";
import { toAmounts } from "../running-total";
import { MS_PER_HOUR, runOf, type Timeline, timelineOf, utcDay, zoneOf } from "../timeline";
import { readAxes } from "./axes";
import { readBand } from "./band";
import { findInputs } from "./inputs";
import { type Range, textAttribute, type Variable } from "./variable";

/** More would keep the store's one writer busy for many minutes. A Europe-wide forecast is about 1.2 million. */
const MAX_CELL_DAYS = 40_000_000;

/** The grid is read in bands of rows, one variable at a time, so that memory does not grow with the file. */
const VALUES_PER_BAND = 12_000_000;
const POINTS_PER_BAND = 150_000;

export function readNetcdf(variables: Variable[], options: ImportOptions): SourceFile {
  if (options.position || options.radius !== undefined) {
    throw new Refusal("A NetCDF file gives its own grid, so --lat, --lon and --radius do not apply.");
  }
  const axes = readAxes(variables);
  const { times, areDates, lats, lons, rowCells, columnCells } = axes;
  const gridded = variables.filter(({ dimensions }) => axes.dimensions.every((name) => dimensions.includes(name)));
  const { inputs, notes } = findInputs(gridded, options);
  const cellDays = rowCells.flat().length * columnCells.flat().length * new Set(times.map(utcDay)).size;
  const size = `The file would fill ${Math.ceil(cellDays / 1e6)} million cell-days`;
  if (cellDays > MAX_CELL_DAYS) throw new Refusal(`${size}, and the limit is 40. Split it by area or time.`);
  const hourly = inputs.find(({ first }) => textAttribute(first.variable, "GRIB_stepType") === "accum");
  const skipsHours = times.some((time, at) => time - (times[at - 1] ?? time) > MS_PER_HOUR);
  if (hourly && skipsHours && options.accumulated === "no") {
    throw new Refusal(`${quoted(hourly.name)} holds single hours' rain, and the file skips hours. Download them all.`);
  }

  const [first = 0, last = 0] = [times[0], times.at(-1)];
  // A place's day may be the one before or after the UTC day.
  const [firstDay, dayCount] = [utcDay(first) - 1, utcDay(last) - utcDay(first) + 3];
  const layout = layoutOf(inputs);
  const valuesPerPoint = Math.max(times.length, dayCount * layout.parts.length);
  const pointsPerBand = Math.min(POINTS_PER_BAND, VALUES_PER_BAND / valuesPerPoint);
  const bandRows = Math.min(lats.length, Math.max(1, Math.floor(pointsPerBand / lons.length)));
  const origin = {
    measured: options.source === "measured",
    distanceKm: 0,
    run: runOf(first, last, options.run ?? axes.run),
  };
  const moments = times.map((written) => ({ written, offset: areDates ? NaN : 0 }));
  const byZone = new Map<string, Timeline>();
  function timelineAt(lat: number, lon: number) {
    const zone = zoneOf({ lat, lon });
    const timeline = byZone.get(zone) ?? timelineOf(moments, { lat, lon }, areDates || options.daily);
    byZone.set(zone, timeline);
    return timeline;
  }

  function* rows(onProgress: OnProgress) {
    const [band, unitCheck] = [new Float32Array(bandRows * lons.length * times.length), new UnitCheck()];
    const checked = inputs.toSorted(finalLast).map((input) => ({ input, faults: new Faults() }));
    for (let top = 0; top < lats.length; top += bandRows) {
      const rows: Range = [top, Math.min(top + bandRows, lats.length)];
      const timelines = lats.slice(...rows).flatMap((lat) => lons.map((lon) => timelineAt(lat, lon)));
      const table = new DayTable(layout, timelines.length, firstDay, dayCount, notes);
      for (const { input, faults } of checked) {
        const seriesAt = readBand(input, axes, rows, band, faults);
        const described = `${input.name} ${textAttribute(input.first.variable, "long_name")}`.trim();
        timelines.forEach((timeline, point) => {
          const samples = seriesAt(point);
          if (input.quantity === "precipMm") toAmounts(described, times, samples, options);
          if (!input.first.unit) for (const value of samples) unitCheck.observe(input.first, value);
          table.add(point, input, samples, timeline);
        });
      }
      for (let row = top; row < rows[1]; row++) {
        for (const [column, cells] of columnCells.entries()) {
          const point = (row - top) * lons.length + column;
          for (const lat of rowCells[row] ?? [])
            for (const lon of cells) yield* table.rows(point, cellOf(lat, lon), origin);
        }
        onProgress((row + 1) / lats.length);
      }
    }
    const total = lats.length * lons.length * times.length;
    for (const { faults } of checked) for (const note of faults.settle(total)) notes.add(note);
    unitCheck.settle();
  }
  return { parts: layout.parts, notes, rows };
}
