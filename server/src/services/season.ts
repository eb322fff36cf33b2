import type { Api } from "@allergy-diary/contract";
import { POLLEN_TYPES, type PollenType, roundPoint } from "@allergy-diary/domain";
import { typicalMonth } from "../estimate";
import { climateOf, NO_POLLEN, type Sources } from "./readings";

/** Fewer loaded days than this, such as one short forecast, say too little about a month. */
const DAYS_FOR_A_MONTH = 10;

export async function seasonOf({ atlas, store }: Sources, providerId: string) {
  const town = atlas.locate(providerId);
  if (!town) return null;
  const point = roundPoint(town);
  const climate = climateOf(atlas, point);

  return (await store.readMonths(point)).map((loaded, at): Api["SeasonMonth"] => {
    const month = at + 1;
    const known = POLLEN_TYPES.filter((type) => (loaded[type]?.days ?? 0) >= DAYS_FOR_A_MONTH);
    if (known.length === 0) return { month, ...(climate ? typicalMonth(climate, at) : NO_POLLEN), source: "estimate" };
    const mean = (type: PollenType) => (known.includes(type) ? (loaded[type]?.mean ?? null) : null);
    const source = known.every((type) => loaded[type]?.source === "measured") ? "measured" : "forecast";
    return { month, tree: mean("tree"), grass: mean("grass"), weed: mean("weed"), mould: mean("mould"), source };
  });
}
