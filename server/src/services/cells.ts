import type { Api } from "@allergy-diary/contract";
import { type Day, dayNumber } from "@allergy-diary/domain";
import type { Box } from "../http";
import { gridOver, middleOf } from "./cell-grid";
import { timeZoneAt, todayIn } from "./local-day";
import { climateOf, isWhole, readingsOf, type Sources } from "./readings";

/** A coarse cell shows the worst of the loaded cells inside it, or else the estimate at its centre. Sea that no file covers has no cell. */
export async function cellsIn({ atlas, store, now }: Sources, box: Box, asked?: Day) {
  const date = asked ?? todayIn(timeZoneAt(middleOf(box)), now());
  const day = dayNumber(date);
  const { size, centres } = gridOver(box);
  const loadedCells = await store.readCells(centres, date, size);

  const cells: Api["Cell"][] = [];
  centres.forEach((centre, at) => {
    const loaded = loadedCells[at];
    const climate = isWhole(loaded) ? null : climateOf(atlas, centre);
    if (!climate && !loaded) return;
    const { lat, lon } = centre;
    const readings = readingsOf(day, climate, loaded, loaded?.humidityBefore ?? [null, null]);
    const { pollen, dominant, aqi, dustMiteRisk, source } = readings;
    const counts = loaded?.source.pollen ? loaded.counts : undefined;
    const cellId = `${size}:${lat}:${lon}`;
    cells.push({ cellId, lat, lon, size, date, pollen, counts, dominant, aqi, dustMiteRisk, source });
  });
  return cells;
}
