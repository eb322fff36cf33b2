import { DEFAULT_TAGS, LANGUAGES, SENSITIVITIES, SOURCES } from "@allergy-diary/domain";
import { CONDITION_FACTORS } from "@allergy-diary/domain/analysis";
import fc from "fast-check";

export const conditions = ({ source = "forecast", tree = 1, grass = 7, weed = 2, mould = null, ...rest } = {}) => ({
  pollen: { tree, grass, weed, mould },
  aqi: 40,
  tempMaxC: 24,
  tempMinC: 13,
  humidityPct: 61,
  precipMm: 0,
  windKph: 12,
  dustMiteRisk: 4,
  source: { pollen: source, weather: source, air: "forecast" },
  ...rest,
});

export const day = (offset, fields) => ({ offset, severity: null, tags: [], conditions: null, ...fields });

export const morning = (today, fields) => ({
  kind: "morning",
  language: "en",
  sensitivities: ["grass"],
  days: [day(0, { conditions: conditions(today) })],
  ...fields,
});

const tenths = (high) => fc.option(fc.integer({ min: 0, max: high * 10 }).map((value) => value / 10));
const source = fc.constantFrom(...SOURCES);
const tag = fc.constantFrom(...DEFAULT_TAGS, "own:1", "own:27");
const anyConditions = fc.record({
  pollen: fc.record({ tree: tenths(10), grass: tenths(10), weed: tenths(10), mould: tenths(10) }),
  aqi: tenths(300),
  tempMaxC: tenths(35),
  humidityPct: tenths(100),
  precipMm: tenths(3),
  windKph: tenths(40),
  dustMiteRisk: tenths(10),
  source: fc.record({ pollen: source, weather: source, air: source }),
});
const anyDay = fc.record({
  severity: fc.option(fc.integer({ min: 0, max: 5 }), { freq: 3 }),
  tags: fc.array(tag, { maxLength: 3 }),
  conditions: fc.option(anyConditions),
});
const weight = {
  effect: fc.constantFrom(-2, -1, 1, 2.5),
  evidence: fc.constantFrom("hint", "likely", "strong"),
  estimated: fc.boolean(),
};

export const anyRequest = fc.record({
  kind: fc.constantFrom("morning", "weekly"),
  language: fc.constantFrom(...LANGUAGES),
  units: fc.constantFrom("metric", "us"),
  sensitivities: fc.subarray([...SENSITIVITIES]),
  days: fc
    .array(anyDay, { maxLength: 16, size: "max" })
    .map((days) => days.map((fields, back) => ({ ...fields, offset: 1 - back }))),
  outlook: tenths(5),
  findings: fc.array(
    fc.oneof(
      fc.record({ kind: fc.constant("condition"), factor: fc.constantFrom(...CONDITION_FACTORS), ...weight }),
      fc.record({ kind: fc.constant("tag"), factor: tag, ...weight }),
    ),
    { maxLength: 4 },
  ),
});
