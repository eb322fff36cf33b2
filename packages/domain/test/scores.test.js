import { expect, test } from "vitest";
import { bandOf, dustMiteRisk, riskScore } from "../src";

const day = (pollen, rest) => ({
  pollen: { tree: null, grass: null, weed: null, mould: null, ...pollen },
  aqi: null,
  dustMiteRisk: null,
  ...rest,
});

test.each([
  [3, "low"],
  [3.04, "low"],
  [3.05, "moderate"],
  [6, "moderate"],
  [6.1, "high"],
  [8, "high"],
  [8.1, "veryHigh"],
])("%d is rounded, then banded %s", (value, band) => expect(bandOf(value)).toBe(band));

test("the score is the highest sensitive level, plus one for bad air, capped at 10", () => {
  expect(riskScore(day({ grass: 7, tree: 9 }, { aqi: 120 }), ["grass"])).toMatchObject({
    score: 8,
    band: "high",
    raisedByAir: true,
  });
  expect(riskScore(day({ grass: 7 }, { aqi: 100 }), ["grass"]).score).toBe(7);
  expect(riskScore(day({ grass: 2 }, { dustMiteRisk: 10, aqi: 150 }), ["grass", "dustMite"])).toMatchObject({
    score: 10,
    driver: "dustMite",
  });
});

test("a missing reading is not a zero", () => {
  expect(riskScore(day({}, { aqi: 180 }), ["grass"])).toBeNull();
  expect(riskScore(day({ grass: 0 }), ["grass", "mould"])).toMatchObject({ score: 0, missing: ["mould"] });
});

test.each([
  [72, 24, [50, 50], 8],
  [72, 24, [60, 60], 10],
  [72, 24, [null, 80], 8],
  [69.5, 19.5, [50, 50], 4],
  [59.9, 30.5, [90, 90], 0],
  [null, 24, [90, 90], null],
])("dust mite risk at %s%% and %s °C after %j is %s", (humidityPct, mean, before, risk) => {
  expect(dustMiteRisk({ humidityPct, tempMaxC: mean + 4, tempMinC: mean - 4 }, before)).toBe(risk);
});
