import { expect, test } from "../../support/fixtures.js";
import { onboard } from "../../support/onboard.js";
import { searchFor } from "../../support/places.js";

test("check 1: without location, Home asks for a place and then shows its conditions", async ({
  app,
  page,
  backend,
}) => {
  backend.setConditions({ pollen: { grass: 6.4 }, aqi: 77 }, { lat: 38.7, lon: -9.1 });
  await app.open("/", { diary: null });
  await onboard(app);
  await expect(app.control("heading", "Where is home?")).toBeVisible();

  await app.tap("Set home place");
  await searchFor(page, "lisb");
  await app.tap(/^Lisbon/);
  await expect(app.control("button", "Lisbon, change home place")).toBeVisible();
  await expect(app.control("group", /6.4 out of 10, High, From grass pollen/)).toBeVisible();
  await expect(app.control("group", /^Air \(US AQI\), 77, Moderate/)).toBeVisible();
  await expect(app.control("heading", "Where is home?")).toHaveCount(0);
});
