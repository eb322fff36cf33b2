import { addDays, eachDay, weekStart } from "@allergy-diary/domain";
import { readFile } from "node:fs/promises";
import { test as base, expect } from "./fixtures.js";
import { startRealBackend } from "./real-backend.js";

const PASSPHRASE = "many weeks of sneezing";

/** The steps that journeys share. `told` is what was entered, by day, and every screen is held to it. */
function journeyOn({ app, page, backend }) {
  const told = new Map();
  const daysWhere = (isTrue) => [...told].flatMap(([day, said]) => (isTrue(said, day) ? day : [])).sort();
  const mean = (days) =>
    (Math.round((10 * days.reduce((sum, day) => sum + told.get(day).severity, 0)) / days.length) / 10).toFixed(1);
  const shown = (text) => page.getByText(text).filter({ visible: true });
  const week = app.control("group", "Last seven days").getByRole("button");

  async function tapAll(...names) {
    for (const name of names) await app.tap(name);
  }

  // As a phone that slept: Playwright's timers stall once they have been run forward by more than 2³¹ ms in all.
  async function wakeAt(moment) {
    backend.setNow(moment);
    await page.clock.setSystemTime(moment);
    await page.clock.fastForward(61_000);
  }

  async function download(button) {
    const [file] = await Promise.all([page.waitForEvent("download"), app.tap(button)]);
    return readFile(await file.path());
  }

  async function choose(name, buffer) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Choose file")]);
    await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
  }

  async function exported(format) {
    await tapAll("History", "Export for doctor");
    for (const name of ["All", format])
      await page.getByRole("dialog").getByRole("radio", { name, exact: true }).click();
    const content = String(await download(/^Share /));
    await tapAll("Close", "Back");
    return content;
  }

  async function logInOneTap(day, severity) {
    await expect(page.getByText("Nothing logged today")).toBeVisible();
    await app.tap(new RegExp(`Log severity ${severity}`));
    await expect(page.getByText(`You logged ${severity} today`)).toBeVisible();
    told.set(day, { severity });
  }

  async function answer(question, name) {
    await app.control("group", question).getByRole("button", { name, exact: true }).click();
    await expect(app.control("group", question)).toHaveCount(0);
  }

  /** From the treatment's form, through their list and Settings, to Home. */
  async function saveTreatment(name) {
    await app.tap("Save");
    await app.control("dialog", "Treatments").getByLabel(name).waitFor();
    await app.control("dialog", "Treatments").getByLabel("Close").click();
    await app.tap("Back");
  }

  async function checkWeekStrip(today) {
    for (const [index, day] of eachDay(addDays(today, -6), today).entries())
      await expect(week.nth(index)).toHaveAccessibleName(
        told.has(day) ? new RegExp(`: ${told.get(day).severity} of 5`) : /not logged/,
      );
  }

  /** On Insights. */
  async function checkWeeklyBrief(today) {
    const lastWeek = daysWhere(({ ill }, day) => !ill && weekStart(day) === addDays(weekStart(today), -7));
    await expect(shown(/^Last week your symptoms/)).toContainText(
      `averaged ${mean(lastWeek)} out of 5, going by ${lastWeek.length} of 7 days`,
    );
  }

  /** Ends on Settings. */
  async function backUp() {
    await tapAll("Settings", /^Back up,/);
    for (const label of ["Passphrase", "Repeat the passphrase"])
      await page.getByLabel(label, { exact: true }).fill(PASSPHRASE);
    const file = await download("Save backup file");
    await app.tap("Yes, it is saved");
    return file;
  }

  /** From the first screen of a fresh install. */
  async function restore(file) {
    await app.control("button", "I understand and accept").waitFor();
    await app.tap("Restore a backup");
    await choose("backup.json", file);
    await page.getByLabel("Passphrase").fill(PASSPHRASE);
    await tapAll("Unlock", "Restore", "Done");
  }

  return {
    told,
    daysWhere,
    mean,
    shown,
    week,
    tapAll,
    wakeAt,
    choose,
    exported,
    logInOneTap,
    answer,
    saveTreatment,
    checkWeekStrip,
    checkWeeklyBrief,
    backUp,
    restore,
  };
}

/** A test against the real backend, with the station file `csv` loaded or with none. */
export const journeyTest = (csv) =>
  base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async backend({}, use) {
      const backend = await startRealBackend(csv);
      await use(backend);
      await backend.close();
    },
    journey: ({ app, page, backend }, use) => use(journeyOn({ app, page, backend })),
  });
