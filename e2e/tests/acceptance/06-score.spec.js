import { sampleProfile } from "@allergy-diary/tools/simulation";
import { expect, test } from "../../support/fixtures.js";

test("check 6: grass 7 and AQI 120 score 8.0, high", async ({ app, backend }) => {
  backend.setConditions({ pollen: { grass: 7, tree: 9 }, aqi: 120 });
  await app.open("/", { diary: { profile: sampleProfile({ sensitivities: ["grass"] }) } });
  const score = app.control("group", "Your risk today, 8.0 out of 10, High, From grass pollen, +1 for poor air");
  await expect(score.getByText("8.0", { exact: true })).toBeVisible();
  await expect(score.getByText("High", { exact: true })).toBeVisible();
});
