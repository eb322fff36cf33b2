import type { Point } from "@allergy-diary/domain";
import { type Calendar, referencesNear } from "./references";
import type { Quarterly } from "./regions";

/** One region's part in a place's pollen. */
export interface Flora {
  calendar: Calendar;
  weight: number;
  /** How many months later than the calendar the place's spring comes. */
  delay: number;
}

export interface Climate {
  meanTempC: Quarterly;
  humidityPct: Quarterly;
  rainMm: Quarterly;
  dailyRangeC: number;
  windKph: number;
  floras: Flora[];
}

const COOLING_C_PER_M = 0.0055;
const COOLING_C_PER_DEGREE_OF_LATITUDE = 0.5;
/** Plants flower about four days later for each degree by which spring is cooler. */
const DELAY_MONTHS_PER_C = 4 / 30.4;
const LONGEST_DELAY_MONTHS = 1.2;

type Sum = [number, number, number, number];

function addTo(sum: Sum, values: Quarterly, weight: number, offset = 0) {
  for (let quarter = 0 as 0 | 1 | 2 | 3; quarter < 4; quarter++) sum[quarter] += (values[quarter] + offset) * weight;
}

/** Temperature hardly changes with latitude within the tropics. */
const beyondTropics = (lat: number) => Math.max(20, Math.abs(lat));

function delayOf({ spring, meanTempC: usual }: Calendar, meanTempC: Quarterly) {
  if (spring === null) return 0;
  const delay = (usual[spring] - meanTempC[spring]) * DELAY_MONTHS_PER_C;
  return Math.max(-LONGEST_DELAY_MONTHS, Math.min(LONGEST_DELAY_MONTHS, delay));
}

/** A place's climate: the nearest references, each carried to its latitude and elevation, then blended. */
export function climateAt(point: Point, elevationM: number, without?: Calendar): Climate {
  const meanTempC: Sum = [0, 0, 0, 0];
  const humidityPct: Sum = [0, 0, 0, 0];
  const rainMm: Sum = [0, 0, 0, 0];
  const floras: Flora[] = [];
  let dailyRangeC = 0;
  let windKph = 0;

  for (const { reference, weight } of referencesNear(point, elevationM, without)) {
    const warmer =
      (reference.elevationM - elevationM) * COOLING_C_PER_M +
      (beyondTropics(reference.lat) - beyondTropics(point.lat)) * COOLING_C_PER_DEGREE_OF_LATITUDE;
    addTo(meanTempC, reference.meanTempC, weight, warmer);
    addTo(humidityPct, reference.humidityPct, weight);
    addTo(rainMm, reference.rainMm, weight);
    dailyRangeC += reference.dailyRangeC * weight;
    windKph += reference.windKph * weight;
    const flora = floras.find(({ calendar }) => calendar === reference.calendar);
    if (flora) flora.weight += weight;
    else floras.push({ calendar: reference.calendar, weight, delay: 0 });
  }
  for (const flora of floras) flora.delay = delayOf(flora.calendar, meanTempC);
  return { meanTempC, humidityPct, rainMm, dailyRangeC, windKph, floras };
}

/** The climate as it would be if the place's own region had never been written, which shows the error elsewhere. */
export const climateWithoutOwnRegion = (point: Point, elevationM: number) =>
  climateAt(point, elevationM, referencesNear(point, elevationM)[0]?.reference.calendar);
