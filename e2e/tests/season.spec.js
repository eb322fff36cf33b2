import { addDays, eachDay } from "@allergy-diary/domain";
import { seededRandom } from "@allergy-diary/tools/simulation";
import { readFile } from "node:fs/promises";
import { test as base, expect } from "../support/fixtures.js";
import { searchFor } from "../support/places.js";
import { startRealBackend } from "../support/real-backend.js";

const HOME = { latitude: 49.61, longitude: 6.13 };
const LISBON = { latitude: 38.72, longitude: -9.14 };
const FIRST_DAY = "2026-05-11";
const DAYS = eachDay(FIRST_DAY, addDays(FIRST_DAY, 34));
const [SKIPPED, AWAY, OFFLINE] = [
  [3, 4, 12, 20, 27],
  [16, 17],
  [23, 24],
].map((numbers) => numbers.map((n) => DAYS[n]));
const PASSPHRASE = "five weeks of sneezing";

function madeUpStation() {
  const random = seededRandom(7);
  const around = (middle, spread) => Math.round(middle + spread * (2 * random() - 1));
  const rows = eachDay("2026-05-01", "2026-06-30").map((date) => {
    const grass = random() < 0.45 ? around(120, 60) : around(2, 2);
    return [
      date,
      HOME.latitude,
      HOME.longitude,
      around(20, 18),
      grass,
      around(22, 5),
      around(11, 3),
      around(58, 15),
      around(40, 20),
    ];
  });
  return ["date,lat,lon,tree,grass,tempMaxC,tempMinC,humidityPct,aqi", ...rows].join("\n");
}

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async backend({}, use) {
    const backend = await startRealBackend(madeUpStation());
    await use(backend);
    await backend.close();
  },
});

test.use({ geolocation: HOME, permissions: ["geolocation"] });

test("a season with the app, from onboarding to a restored backup", async ({ app, page, context, backend }) => {
  test.setTimeout(600_000);
  // As a phone that slept: Playwright's timers stall once they have been run forward by more than 2³¹ ms in all.
  async function wakeAt(moment) {
    backend.setNow(moment);
    await page.clock.setSystemTime(moment);
    await page.clock.fastForward(61_000);
  }
  const download = async (button) => {
    const [file] = await Promise.all([page.waitForEvent("download"), app.tap(button)]);
    return readFile(await file.path());
  };
  async function exportCsv() {
    for (const name of ["History", "Export for doctor"]) await app.tap(name);
    for (const name of ["All", "CSV"]) await app.tap(name, "radio");
    const csv = String(await download("Share CSV"));
    await page.goto(backend.url);
    return csv;
  }

  await test.step("onboard", async () => {
    await app.open("/", { diary: null, now: `${FIRST_DAY}T18:00:00+02:00` });
    await app.tap("I understand and accept");
    await app.tap(/^Grass/, "checkbox");
    await app.tap("Continue");
    await searchFor(page, "luxemb");
    await app
      .control("button", /^Luxembourg/)
      .first()
      .click();
    for (const name of ["Continue", "Not now"]) await app.tap(name);
    await expect(page.getByText("Measured").first()).toBeVisible();
  });

  const logged = DAYS.filter((day) => !SKIPPED.includes(day));
  for (const day of logged) {
    await test.step(`log ${day}`, async () => {
      const place = AWAY.includes(day) ? LISBON : HOME;
      await context.setGeolocation(place);
      await context.setOffline(OFFLINE.includes(day));
      await wakeAt(`${day}T20:00:00+02:00`);
      if (day === AWAY[0] || day === DAYS[18]) await page.reload();
      if (AWAY.includes(day)) await expect(page.getByText("Lisbon", { exact: true })).toBeVisible();
      if (OFFLINE.includes(day)) await expect(page.getByText("Stale")).toBeVisible();

      const query = `lat=${place.latitude}&lon=${place.longitude}&days=1&start=${day}`;
      const [{ pollen }] = await (await fetch(`${backend.url}/conditions?${query}`)).json();
      const severity = Math.min(5, Math.round((pollen.grass ?? 0) / 2) + (Number(day.slice(-1)) % 2));
      await expect(page.getByText("Nothing logged today")).toBeVisible();
      await app.tap(new RegExp(`Log severity ${severity}`));
      await expect(page.getByText(`Today: ${severity} · 1 entry`)).toBeVisible();
    });
  }

  const backedGrassFinding = app.control("button", /grass pollen.*(Likely|Strong)/);
  await test.step("read the briefs and the findings", async () => {
    await wakeAt(`${addDays(DAYS.at(-1), 1)}T07:30:00+02:00`);
    await expect(page.getByText("Written from set phrases")).toBeVisible();
    await app.tap("Insights");
    await expect(backedGrassFinding).toBeVisible();
    await expect(page.getByText("8 Jun – 14 Jun")).toBeVisible();
    await expect(page.getByText("Written from set phrases").filter({ visible: true })).toBeVisible();
    await app.tap("Back");
  });

  const csv = await test.step("export", exportCsv);
  const rows = csv.trim().split("\r\n").slice(1);
  expect(rows.map((row) => row.slice(0, 10))).toEqual(logged);
  expect(rows.filter((row) => !/measured/i.test(row)).map((row) => row.slice(0, 10))).toEqual(AWAY);

  await test.step("back up, delete all and restore", async () => {
    for (const name of ["Settings", /^Back up/]) await app.tap(name);
    for (const label of ["Passphrase", "Repeat the passphrase"])
      await page.getByLabel(label, { exact: true }).fill(PASSPHRASE);
    const buffer = await download("Save backup file");
    for (const name of ["Delete all data", "Delete everything"]) await app.tap(name);
    await app.control("button", "I understand and accept").waitFor();
    await app.tap("Restore a backup");
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Choose file")]);
    await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer });
    await page.getByLabel("Passphrase").fill(PASSPHRASE);
    for (const name of ["Unlock", "Restore", "Done"]) await app.tap(name);
  });

  expect(await exportCsv()).toBe(csv);
  await app.tap("Insights");
  await expect(backedGrassFinding).toBeVisible();
});
