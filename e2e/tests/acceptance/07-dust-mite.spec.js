import { expect, test } from "../../support/fixtures.js";

test("check 7: 72% and a mean of 24 °C give a dust mite risk of 8 on the first such day", async ({ app, backend }) => {
  backend.setConditions({ humidityPct: 72, tempMaxC: 28, tempMinC: 20 }, { from: "2026-07-01" });
  await app.open();
  await expect(app.control("group", /^Dust mite, 8.0, High/)).toBeVisible();
  await app.tap(/^Fri, 3 Jul/, "radio");
  await expect(app.control("group", /^Dust mite, 10.0, Very high/)).toBeVisible();
});
