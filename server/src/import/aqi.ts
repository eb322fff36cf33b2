const AQI_TOPS = [50, 100, 150, 200, 300, 500];

/** Litres in a mole of air at 25 °C and one atmosphere, at which the US standards are stated. */
const MOLAR_VOLUME = 24.45;

/**
 * The US EPA's breakpoints. `tops` are each band's highest concentration, counted in steps of `step`: µg/m³ for
 * particles, and ppb for a gas, which has a molar mass. Eight-hour ozone ends at 300.
 */
const SCALES = {
  pm25: { step: 0.1, tops: [90, 354, 554, 1254, 2254, 3254] },
  pm10: { step: 1, tops: [54, 154, 254, 354, 424, 604] },
  o3: { step: 1, tops: [54, 70, 85, 105, 200], molarMass: 48 },
  no2: { step: 1, tops: [53, 100, 360, 649, 1249, 2049], molarMass: 46.01 },
  so2: { step: 1, tops: [35, 75, 185, 304, 604, 1004], molarMass: 64.07 },
  co: { step: 100, tops: [44, 94, 124, 154, 304, 504], molarMass: 28.01 },
};
export type Pollutant = keyof typeof SCALES;

/** Undefined for particles. */
export function microgramsPerPpb(pollutant: Pollutant) {
  const scale = SCALES[pollutant];
  return "molarMass" in scale ? scale.molarMass / MOLAR_VOLUME : undefined;
}

/** The US AQI of a concentration in µg/m³, already averaged over the pollutant's own period. */
export function usAqi(pollutant: Pollutant, micrograms: number) {
  const { step, tops } = SCALES[pollutant];
  // The method truncates; the allowance keeps 9.2, stored as 9.1999998, from becoming 9.1.
  const steps = Math.floor(micrograms / (microgramsPerPpb(pollutant) ?? 1) / step + 0.001);
  const band = tops.findIndex((top) => steps <= top);
  const [top, aqiTop = 500] = [tops[band], AQI_TOPS[band === -1 ? tops.length - 1 : band]];
  if (top === undefined) return aqiTop;
  const [bottom, aqiBottom] = [(tops[band - 1] ?? -1) + 1, (AQI_TOPS[band - 1] ?? -1) + 1];
  return Math.round(aqiBottom + ((steps - bottom) / (top - bottom)) * (aqiTop - aqiBottom));
}
