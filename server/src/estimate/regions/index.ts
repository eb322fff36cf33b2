import { ASIA } from "./asia";
import { EASTERN_NORTH_AMERICA } from "./eastern-north-america";
import { EUROPE } from "./europe";
import { EXTREMES } from "./extremes";
import { MEDITERRANEAN } from "./mediterranean";
import { SOUTHERN } from "./southern";
import { TROPICS } from "./tropics";
import { WESTERN_NORTH_AMERICA } from "./western-north-america";

export type { Quarterly, ReferencePlace, Region } from "./region";

export const REGIONS = [
  EUROPE,
  MEDITERRANEAN,
  ASIA,
  TROPICS,
  EXTREMES,
  EASTERN_NORTH_AMERICA,
  WESTERN_NORTH_AMERICA,
  SOUTHERN,
].flatMap((part) => Object.values(part));
