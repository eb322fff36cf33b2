import { expect, test } from "../../support/fixtures.js";
import { savedPlaces } from "../../support/places.js";

test("check 9: Compare shows twelve months of two places side by side", async ({ app }) => {
  await app.open("/", { diary: { places: savedPlaces("lisbon", "sydney") } });
  await app.tap("Places");
  await app.tap("Compare");
  const months = app.control("img", /: Lisbon .*; Sydney /);
  await expect(months).toHaveCount(12);
  await expect(months.getByTestId("month-bar")).toHaveCount(24);

  const barsOf = async (name) => {
    const bars = await app.control("img", name).getByTestId("month-bar").all();
    return Promise.all(bars.map((bar) => bar.boundingBox()));
  };
  const [lisbonInJune, sydneyInJune] = await barsOf("June: Lisbon ≈7.0, High; Sydney ≈0.0, Low");
  const [, sydneyInDecember] = await barsOf("December: Lisbon ≈0.0, Low; Sydney ≈7.0, High");
  expect(sydneyInJune.y).toBe(lisbonInJune.y);
  expect(sydneyInJune.x).toBeGreaterThan(lisbonInJune.x + lisbonInJune.width);
  expect(lisbonInJune.width).toBeGreaterThan(10 * sydneyInJune.width);
  expect(sydneyInDecember.width).toBeCloseTo(lisbonInJune.width, 0);
});
