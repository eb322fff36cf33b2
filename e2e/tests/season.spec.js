import { addDays, eachDay, weekStart } from "@allergy-diary/domain";
import { storeDatabase } from "@allergy-diary/tools/browser";
import { readFile } from "node:fs/promises";
import { test as base, expect } from "../support/fixtures.js";
import { searchFor } from "../support/places.js";
import { startRealBackend } from "../support/real-backend.js";
import { HOME, LISBON, SEASON, severityOn, STATION_CSV, version1Diary } from "../support/season.js";

const BEFORE_UPGRADE = eachDay("2026-05-11", "2026-05-24");
const DAYS = eachDay("2026-05-25", "2026-06-28");
const LAPSE = ["2026-05-28", "2026-05-29"];
const SKIPPED = ["2026-06-06", "2026-06-14"];
const AWAY = ["2026-06-10", "2026-06-11"];
const OFFLINE = ["2026-06-17", "2026-06-18"];
const [WRONG_TAP, REMEDY, HARD_DAY] = ["2026-06-02", "2026-06-08", "2026-06-24"];
const PASSPHRASE = "seven weeks of sneezing";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async backend({}, use) {
    const backend = await startRealBackend(STATION_CSV);
    await use(backend);
    await backend.close();
  },
});

test.use({ geolocation: HOME, permissions: ["geolocation"] });

test("a new person finds their town, and sees what was measured there", async ({ app, page }) => {
  await app.open("/", { diary: null, now: "2026-05-11T18:00:00+02:00" });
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

test("a season with the app, from a version 1 diary to a restored backup", async ({ app, page, context, backend }) => {
  test.setTimeout(900_000);
  /** What was entered, by day. Every screen is held to it. */
  const told = new Map(BEFORE_UPGRADE.map((day) => [day, { severity: severityOn(day) }]));
  const daysWhere = (isTrue) =>
    [...told]
      .filter(([, said]) => isTrue(said))
      .map(([day]) => day)
      .sort();
  const mean = (days) =>
    (Math.round((10 * days.reduce((sum, day) => sum + told.get(day).severity, 0)) / days.length) / 10).toFixed(1);
  const shown = (text) => page.getByText(text).filter({ visible: true });
  const week = app.control("group", "Last seven days").getByRole("button");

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

  async function exported(format, button) {
    for (const name of ["History", "Export for doctor"]) await app.tap(name);
    for (const name of ["All", format])
      await page.getByRole("dialog").getByRole("radio", { name, exact: true }).click();
    const content = String(await download(button));
    await page.goto(backend.url);
    return content;
  }

  async function checkHome(today) {
    const names = eachDay(addDays(today, -6), today).map((day) =>
      told.has(day) ? new RegExp(`: ${told.get(day).severity} of 5`) : /not logged/,
    );
    for (const [index, name] of names.entries()) await expect(week.nth(index)).toHaveAccessibleName(name);
    const [score] = (await app.control("group", /^Your risk/).textContent()).match(/\d+\.\d/);
    await expect(shown(/^Your allergy risk/)).toContainText(`${score} out of 10`);
  }

  /** Gives the grass finding's two means, which must be the report's too. */
  async function checkInsights(today) {
    await app.tap("Insights");
    await expect(shown(`Days logged: ${told.size},`)).toBeVisible();
    const lastWeek = eachDay(addDays(weekStart(today), -7), addDays(weekStart(today), -1)).filter((day) =>
      told.has(day),
    );
    await expect(shown(/^You logged \d of 7 days/)).toContainText(
      `You logged ${lastWeek.length} of 7 days last week, and your symptoms averaged ${mean(lastWeek)} out of 5`,
    );
    const grass = await app.control("button", /^(Raised|High) grass pollen/).getAttribute("aria-label");
    await app.tap("Back");
    return grass.match(/averaged (\d\.\d), otherwise (\d\.\d)/).slice(1);
  }

  async function checkEverything(today) {
    await checkHome(today);
    const [withGrass, without] = await checkInsights(today);
    const report = await exported("Text", "Share text");
    const [treated, untreated] = [true, false].map(
      (taken) => daysWhere(({ medication }) => medication === taken).length,
    );
    expect(report).toContain(`Days logged: ${told.size} of`);
    expect(report).toContain(`Mean severity: ${mean([...told.keys()])} (${told.size} days)`);
    expect(report).toContain(`Days with medicine: ${treated}; without: ${untreated};`);
    expect(report).toMatch(new RegExp(`grass pollen.*mean ${withGrass} with .*, ${without} without`));
    return report;
  }

  async function answer(question, name) {
    await app.control("group", question).getByRole("button", { name, exact: true }).click();
    await expect(app.control("group", question)).toHaveCount(0);
  }

  async function logInOneTap(day) {
    const [severity, { metCat }] = [severityOn(day), SEASON.get(day)];
    await expect(page.getByText("Nothing logged today")).toBeVisible();
    if (day === WRONG_TAP) await app.tap(new RegExp(`Log severity ${(severity + 3) % 6}`));
    await app.tap(new RegExp(`Log severity ${severity}`));
    await expect(page.getByText(`You logged ${severity} today`)).toBeVisible();
    await answer("“Cat” today?", metCat ? "Yes" : "No");
    told.set(day, { severity, metCat });
    if (severity < 4) return;
    await answer("Usual medicines?", "Yes");
    Object.assign(told.get(day), { medication: true, tookUsual: true });
  }

  async function catchUp(today) {
    for (const day of LAPSE) {
      await week.nth(eachDay(addDays(today, -6), today).indexOf(day)).click();
      await page
        .getByRole("dialog")
        .getByRole("button", { name: `Log severity ${severityOn(day)}` })
        .click();
      await expect(page.getByRole("dialog")).toHaveCount(0);
      told.set(day, { severity: severityOn(day) });
    }
  }

  async function startRemedy() {
    for (const name of ["Settings", "Remedies", /^Add a remedy/]) await app.tap(name);
    await page.getByLabel("What did you start?").fill("Mattress covers");
    for (const name of ["Save", "Back", "Back"]) await app.tap(name);
  }

  async function describeHardDay(day) {
    await app.tap("Log now");
    await app.tap(/^Severity 5/, "radio");
    for (const name of ["Cetirizine", "Sleep"]) await app.tap(name, "checkbox");
    await app.tap("Save");
    await expect(page.getByText("Worst of 2 entries today: 5")).toBeVisible();
    Object.assign(told.get(day), { severity: 5, medication: true });
  }

  await test.step("open the version 1 diary, add two medicines and test the cat", async () => {
    await app.open("/health", { diary: null, now: `${DAYS[0]}T08:00:00+02:00` });
    await storeDatabase(page, backend.url, await version1Diary(BEFORE_UPGRADE));
    await page.goto(backend.url);
    told.get(BEFORE_UPGRADE[0]).medication = false;
    await checkEverything(DAYS[0]);

    for (const name of ["Settings", "Medicines"]) await app.tap(name);
    for (const [name, kind, isDaily] of [
      ["Cetirizine", /^Antihistamine/, false],
      ["Mometasone", /^Steroid nasal spray/, true],
    ]) {
      await app.tap("Add a medicine");
      await page.getByLabel("Name of the medicine").fill(name);
      if (isDaily) await app.tap(/^Every day/, "switch");
      await app.tap(kind, "radio");
      await app.tap("Save");
    }
    for (const name of ["Back", /^Test a suspect/]) await app.tap(name);
    await app.tap("Cat", "radio");
    await app.tap("Start the test");
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await page.goto(backend.url);
  });

  for (const day of DAYS.filter((day) => ![...LAPSE, ...SKIPPED].includes(day))) {
    await test.step(`live ${day}`, async () => {
      await context.setGeolocation(AWAY.includes(day) ? LISBON : HOME);
      await context.setOffline(OFFLINE.includes(day));
      await wakeAt(`${day}T20:00:00+02:00`);
      if (day === AWAY[0] || day === addDays(AWAY.at(-1), 1)) await page.reload();
      if (AWAY.includes(day)) await expect(shown(/Lisbon/).first()).toBeVisible();
      if (OFFLINE.includes(day)) await expect(page.getByText("Stale")).toBeVisible();

      await logInOneTap(day);
      if (day === addDays(LAPSE.at(-1), 1)) await catchUp(day);
      if (day === REMEDY) await startRemedy();
      if (day === HARD_DAY) await describeHardDay(day);
      if ([addDays(LAPSE.at(-1), 1), WRONG_TAP, AWAY.at(-1), HARD_DAY].includes(day)) await checkEverything(day);
    });
  }

  const lastDay = addDays(DAYS.at(-1), 1);
  const report = await test.step("read the findings and the report", async () => {
    await wakeAt(`${lastDay}T07:30:00+02:00`);
    const report = await checkEverything(lastDay);
    const [yes, no] = [true, false].map((answer) => daysWhere(({ metCat }) => metCat === answer).length);
    expect(report).toMatch(/grass pollen.*(Likely|Strong)/);
    expect(report).toContain(`Cat: Backed. Days answered: ${yes} yes, ${no} no.`);
    expect(report).toContain("Cetirizine (Antihistamine): 1 day");
    expect(report).toContain(`daily): ${daysWhere(({ tookUsual }) => tookUsual).length} days`);
    expect(report).toMatch(/Mattress covers \(since 8 Jun 2026\): (No sign|Not clear|Too early)/);

    await app.tap("Insights");
    for (const days of [`Yes · ${yes} days`, `No · ${no} days`]) await expect(shown(days)).toBeVisible();
    await expect(shown(report.match(/2026\): ([^.]+)\./)[1]).last()).toBeVisible();
    await app.tap("Back");
    return report;
  });

  const csv = await exported("CSV", "Share CSV");
  const rows = csv.trim().split("\r\n").slice(1);
  expect(rows.map((row) => row.slice(0, 10))).toEqual([...told.keys(), HARD_DAY].sort());
  expect(rows.filter((row) => !/measured/i.test(row)).map((row) => row.slice(0, 10))).toEqual(AWAY);

  await test.step("back up, delete all and restore", async () => {
    for (const name of ["Settings", /^Back up,/]) await app.tap(name);
    for (const label of ["Passphrase", "Repeat the passphrase"])
      await page.getByLabel(label, { exact: true }).fill(PASSPHRASE);
    const buffer = await download("Save backup file");
    for (const name of ["Yes, it is saved", "Delete all data", "Delete everything"]) await app.tap(name);
    await app.control("button", "I understand and accept").waitFor();
    await app.tap("Restore a backup");
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Choose file")]);
    await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer });
    await page.getByLabel("Passphrase").fill(PASSPHRASE);
    for (const name of ["Unlock", "Restore", "Done"]) await app.tap(name);
  });

  expect(await checkEverything(lastDay)).toBe(report);
  expect(await exported("CSV", "Share CSV")).toBe(csv);
});
