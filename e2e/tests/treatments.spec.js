import { storeDatabase } from "@allergy-diary/tools/browser";
import { copyFixture } from "@allergy-diary/tools/fixture-copy";
import { sampleEntry } from "@allergy-diary/tools/simulation";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { expect, test } from "../support/fixtures.js";

const VERSION_2 = fileURLToPath(new URL("../../packages/data/test/fixtures/diary-v2.db", import.meta.url));

test("an upgraded version 2 diary logs a treatment and a cold", async ({ app, page, backend }, info) => {
  copyFixture(VERSION_2, info.outputPath("diary.db"));
  await app.open("/health", { diary: null });
  await storeDatabase(page, backend.url, readFileSync(info.outputPath("diary.db")));
  await page.goto(backend.url);

  for (const name of ["Log now", "More medicines", "Treatments", "Cetirizine, As needed"]) await app.tap(name);
  await app.tap(/^Every day/, "switch");
  await page.getByLabel("First day").fill("2026-06-30");
  await app.tap("Save");
  await expect(app.control("button", /^Cetirizine, Daily since 30 Jun 2026/)).toBeVisible();
  for (const name of ["Close", "Done"]) await app.tap(name);

  await app.tap(/Severity 4/, "radio");
  await app.tap("Cold or flu", "checkbox");
  for (const name of ["Save", "Cold on earlier days too"]) await app.tap(name);
  await page.getByLabel("First day").fill("2026-06-29");
  await page.getByText("3 days logged", { exact: true }).waitFor();
  for (const name of ["Mark as a cold or flu", "Skip this question"]) await app.tap(name);
  await app.control("group", "Usual medicines?").getByLabel("Yes").click();
  await page.getByText("Took Cetirizine").waitFor();

  await page.goto(`${backend.url}/history`);
  await expect(app.control("button", /Cold or flu · Worst/)).toHaveCount(3);
  await expect(app.control("button", /^Today, Severity 4.*Cetirizine/)).toBeVisible();
  await expect(page.getByText("Cetirizine · since 30 Jun 2026")).toBeVisible();
  await expect(app.control("img", /5 days logged · average 0.5 · worst 1/)).toBeVisible();
});

test("a remedy's dates are checked, and its verdict follows them", async ({ app, page }) => {
  const day = (n) => `2026-06-${String(n + 1).padStart(2, "0")}T09:00:00+02:00`;
  const entries = Array.from({ length: 30 }, (_, n) => sampleEntry(day(n), n < 15 ? 4 : 1));
  await app.open("/treatments", { diary: { entries } });
  await app.tap("Add a remedy");
  await page.getByLabel("What did you start?").fill("Air filter");
  await page.getByLabel("First day").fill("2026-07-02");
  await app.tap("Save");
  await expect(page.getByText("Choose today or an earlier day.")).toBeVisible();
  await page.getByLabel("First day").fill("2026-06-16");
  await app.tap("Save");

  await app.tap(/^Air filter, Since 16 Jun 2026 · Helped/);
  await app.tap("It has ended", "switch");
  await page.getByLabel("Last day").fill("2026-06-20");
  await app.tap("Save");
  await expect(app.control("button", /^Air filter, Until 20 Jun 2026 · Not clear/)).toBeVisible();
});
