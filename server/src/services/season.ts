import type { Api } from "@allergy-diary/contract";
import { dayFromNumber, dustMiteRisk, type PollenType, roundPoint, roundToTenth } from "@allergy-diary/domain";
import { pointOfId } from "@allergy-diary/domain/places";
import { type Climate, typicalDustMite, typicalMonth } from "../estimate";
import type { LoadedDay, LoadedSource } from "../store";
import { climateOf, NO_POLLEN, type Sources } from "./readings";

/** Fewer loaded days than this, such as one short forecast, say too little about a month. */
const DAYS_FOR_A_MONTH = 10;

type Reading = { index: number | null; source: LoadedSource | null };
type Mean = { index: number; source: LoadedSource };
type SeasonDay = LoadedDay & { dustMite: number | null };

const weakest = (readings: Reading[]) =>
  readings.every(({ source }) => source === "measured") ? "measured" : "forecast";

function meanOf(readings: Reading[]): Mean | null {
  const known = readings.filter(({ index }) => index !== null);
  if (known.length < DAYS_FOR_A_MONTH) return null;
  const sum = known.reduce((total, { index }) => total + (index ?? 0), 0);
  return { index: roundToTenth(sum / known.length), source: weakest(known) };
}

/** Loaded pollen is never topped up with estimates. */
function pollenIn(month: number, days: SeasonDay[], climate: Climate | null) {
  const meanFor = (type: PollenType) =>
    meanOf(days.map((day) => ({ index: day.pollen[type], source: day.source.pollen })));
  const [tree, grass, weed, mould] = [meanFor("tree"), meanFor("grass"), meanFor("weed"), meanFor("mould")];
  const known = [tree, grass, weed, mould].filter((mean) => mean !== null);
  if (known.length === 0)
    return { ...(climate ? typicalMonth(climate, month) : NO_POLLEN), source: "estimate" } as const;
  return {
    tree: tree?.index ?? null,
    grass: grass?.index ?? null,
    weed: weed?.index ?? null,
    mould: mould?.index ?? null,
    source: weakest(known),
  } as const;
}

/** It follows the weather, which may be loaded where pollen is not, so it has a source of its own. */
function dustMiteIn(month: number, days: SeasonDay[], climate: Climate | null) {
  const mean = meanOf(days.map((day) => ({ index: day.dustMite, source: day.source.weather })));
  if (mean) return { dustMite: mean.index, dustMiteSource: mean.source };
  if (!climate) return { dustMite: null, dustMiteSource: null };
  return { dustMite: typicalDustMite(climate, month), dustMiteSource: "estimate" } as const;
}

export async function seasonOf({ atlas, store }: Sources, providerId: string) {
  const place = pointOfId(providerId) ?? atlas.locate(providerId);
  if (!place) return null;
  const point = roundPoint(place);
  const climate = climateOf(atlas, point);

  const history = await store.readHistory(point);
  const humidityOn = (day: number) => history.get(day)?.humidityPct ?? null;
  const months = Array.from({ length: 12 }, (): SeasonDay[] => []);
  for (const [day, loaded] of history) {
    const dustMite = dustMiteRisk(loaded, [humidityOn(day - 2), humidityOn(day - 1)]);
    months[Number(dayFromNumber(day).slice(5, 7)) - 1]?.push({ ...loaded, dustMite });
  }
  return months.map((days, at): Api["SeasonMonth"] => ({
    month: at + 1,
    ...pollenIn(at, days, climate),
    ...dustMiteIn(at, days, climate),
  }));
}
