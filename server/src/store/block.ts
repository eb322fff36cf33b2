import { dustMiteRisk, POLLEN_TYPES } from "@allergy-diary/domain";
import type { Row } from "./connection";
import { airOf, type LoadedDay, toLoadedDay } from "./loaded-day";
import { FIELDS } from "./schema";

export type HumidityBefore = [number | null, number | null];
export type LoadedCell = LoadedDay & { humidityBefore: HumidityBefore };

/** A row begins with its pollen and AQI, and its weather follows. */
const PEAKS = POLLEN_TYPES.length + 1;
const DAMP_SPELL: HumidityBefore = [100, 100];
/** Any risk beats weather that gives none, which beats no weather. */
const [NO_RISK, NO_WEATHER] = [-1, -2];

function riskOf(row: Row, before: HumidityBefore) {
  const hasWeather = () => row.slice(PEAKS, FIELDS.length).some((value) => value !== null);
  return dustMiteRisk(airOf(row), before) ?? (hasWeather() ? NO_RISK : NO_WEATHER);
}

/** A square of the map: its cells' highest pollen and AQI, and the weather of the one with the highest dust mite risk. */
export class Block {
  private peaks: Row = Array(PEAKS).fill(null);
  private worst = { risk: NO_WEATHER, row: [] as Row, before: [null, null] as HumidityBefore };

  addPeaks(row: Row) {
    for (let at = 0; at < PEAKS; at++) if ((row[at] ?? -1) > (this.peaks[at] ?? -1)) this.peaks[at] = row[at] ?? null;
  }

  /** Whether the days before a cell are worth reading. */
  mayBeWorst(row: Row) {
    return riskOf(row, DAMP_SPELL) > this.worst.risk;
  }

  addWeather(row: Row, before: HumidityBefore) {
    const risk = riskOf(row, before);
    if (risk > this.worst.risk) this.worst = { risk, row, before };
  }

  toCell(): LoadedCell {
    const { row, before } = this.worst;
    return Object.assign(toLoadedDay(this.peaks.concat(row.slice(PEAKS))), { humidityBefore: before });
  }
}
