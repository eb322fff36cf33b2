import { type Conditions, type Day, daysBetween, dustMiteRisk, roundToTenth } from "@allergy-diary/domain";
import { type Chance, limited } from "./chance";

export const POLLENS = ["tree", "grass", "weed"] as const;
type Pollen = (typeof POLLENS)[number];

/** Each season's middle as a day of the year, its half width in days, and its index there. */
const SEASONS: Record<Pollen, { middle: number; width: number; height: number }> = {
  tree: { middle: 98, width: 36, height: 7 },
  grass: { middle: 162, width: 38, height: 7.5 },
  weed: { middle: 232, width: 26, height: 6.5 },
};

const eachPollen = <Value>(valueOf: (type: Pollen) => Value) => ({
  tree: valueOf("tree"),
  grass: valueOf("grass"),
  weed: valueOf("weed"),
});

/** A day as it was, and as a backend with no files describes it. */
export interface SimulatedDay {
  real: Conditions;
  typical: Conditions;
}

/** A temperate place. Its seasons come early or late and mild or strong from year to year, and rain washes pollen out. */
export function simulateClimate(dates: readonly Day[], chance: Chance): SimulatedDay[] {
  const [warmth, damp, breeze] = [chance.wander(0.75, 3.5), chance.wander(0.55, 11), chance.wander(0.4, 6)];
  const [smog, flight] = [chance.wander(0.6, 14), eachPollen(() => chance.wander(0.6, 0.22))];
  const drawYear = () => eachPollen(() => ({ late: 8 * chance.normal(), strength: 1 + 0.12 * chance.normal() }));
  let year = drawYear();
  let humidityBefore: [number | null, number | null] = [null, null];

  return dates.map((date) => {
    const day = daysBetween(`${date.slice(0, 4)}-01-01`, date);
    if (day === 0) year = drawYear();
    const summer = Math.cos((2 * Math.PI * (day - 200)) / 365);
    const [warmer, damper] = [warmth(), damp()];
    const tempMaxC = Math.round(15 + 11 * summer + warmer);
    const weather = {
      tempMaxC,
      tempMinC: tempMaxC - 9,
      humidityPct: Math.round(limited(68 - 8 * summer + damper, 100)),
    };
    const precipMm = damper > 6 ? roundToTenth(chance.within(0, 10)) : 0;
    const bell = (type: Pollen, late: number) =>
      SEASONS[type].height * Math.exp(-(((day - SEASONS[type].middle - late) / SEASONS[type].width) ** 2));
    const pollen = eachPollen((type) => {
      const share = year[type].strength + flight[type]() + 0.03 * warmer - 0.04 * precipMm;
      return roundToTenth(limited(share * bell(type, year[type].late), 10));
    });
    const real: Conditions = {
      ...weather,
      date,
      lat: 49.6,
      lon: 6.1,
      pollen: { ...pollen, mould: null },
      dominant: null,
      aqi: Math.round(limited(40 + smog() + warmer, 300)),
      precipMm,
      windKph: Math.round(limited(14 + breeze(), 80)),
      dustMiteRisk: dustMiteRisk(weather, humidityBefore),
      source: { pollen: "measured", weather: "measured", air: "measured" },
      fetchedAt: `${date}T07:00:00Z`,
    };
    humidityBefore = [humidityBefore[1], weather.humidityPct];
    const usual = { ...eachPollen((type) => roundToTenth(0.9 * bell(type, 0))), mould: null };
    const source = { pollen: "estimate", weather: "estimate", air: null } as const;
    return { real, typical: { ...real, pollen: usual, aqi: null, source } };
  });
}
