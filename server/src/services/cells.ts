import type { Api } from "@allergy-diary/contract";
import { type Day, dayNumber } from "@allergy-diary/domain";
import { setImmediate as giveWay } from "node:timers/promises";
import type { Box } from "../http";
import { gridOver, middleOf } from "./cell-grid";
import { calendarAt } from "./local-day";
import { climateOf, readingsOf, type Sources } from "./readings";

/** A few milliseconds of estimating, after which other requests get their turn. */
const CELLS_AT_A_TIME = 250;

/** A coarse cell shows the worst of the loaded cells inside it, or else the estimate at its centre. Sea that no file covers has no cell. */
export async function cellsIn({ atlas, store, now }: Sources, box: Box, asked?: Day) {
  const date = asked ?? calendarAt(middleOf(box), now()).today;
  const day = dayNumber(date);
  const { size, centres } = gridOver(box);
  const loadedCells = await store.readCells(centres, date, size);

  const cells: Api["Cell"][] = [];
  for (const [at, centre] of centres.entries()) {
    if (at % CELLS_AT_A_TIME === 0) await giveWay();
    const loaded = loadedCells[at];
    const isWhole = loaded?.source.pollen && loaded.source.weather;
    const climate = isWhole ? null : climateOf(atlas, centre);
    if (!climate && !loaded) continue;
    const { lat, lon } = centre;
    const readings = readingsOf(day, climate, loaded, loaded?.humidityBefore ?? [null, null]);
    const { pollen, dominant, aqi, dustMiteRisk, source } = readings;
    const counts = loaded?.source.pollen ? loaded.counts : undefined;
    const cellId = `${size}:${lat}:${lon}`;
    cells.push({ cellId, lat, lon, size, date, pollen, counts, dominant, aqi, dustMiteRisk, source });
  }
  return cells;
}
