import { addDays, eachDay } from "@allergy-diary/domain";
import { storeDatabase } from "@allergy-diary/tools/browser";
import { expect } from "../support/fixtures.js";
import { journeyTest } from "../support/journey.js";
import { searchFor } from "../support/places.js";
import { HOME, LISBON, SEASON, severityOn, STATION_CSV, version1Diary } from "../support/season.js";

const BEFORE_UPGRADE = eachDay("2026-05-11", "2026-05-24");
const DAYS = eachDay("2026-05-25", "2026-06-28");
const LAPSE = ["2026-05-28", "2026-05-29"];
const SKIPPED = ["2026-06-06", "2026-06-14"];
const AWAY = ["2026-06-10", "2026-06-11"];
const OFFLINE = ["2026-06-17", "2026-06-18"];
const [WRONG_TAP, REMEDY, HARD_DAY] = ["2026-06-02", "2026-06-08", "2026-06-24"];
const FOLD = /^(Hints and the rest|What was checked)/;

const test = journeyTest(STATION_CSV);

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

test("a season with the app, from a version 1 diary to a restored backup", async ({
  app,
  page,
  context,
  backend,
  journey,
}) => {
  test.setTimeout(900_000);
  const { told, daysWhere, mean, shown, week, tapAll, wakeAt, exported, answer } = journey;
  for (const day of BEFORE_UPGRADE) told.set(day, { severity: severityOn(day) });

  async function checkHome(today) {
    await journey.checkWeekStrip(today);
    const risk = await app.control("group", /^Your risk/).getAttribute("aria-label");
    const [, score, band] = risk.match(/(\d+\.\d) out of 10, ([^,]+)/);
    // Away from the station there is only an estimate, whose brief gives no score.
    if (AWAY.includes(today))
      await expect(shown(/^At this time of year/)).toContainText(`usually ${band.toLowerCase()}`);
    else await expect(shown(/^Your allergy risk/)).toContainText(`${score} out of 10`);
  }

  /** Gives the grass finding's two means, which must be the report's too. */
  async function checkInsights(today) {
    await app.tap("Insights");
    await journey.checkWeeklyBrief(today);
    await app.tap(FOLD);
    await expect(shown(`Days logged: ${told.size},`)).toBeVisible();
    await app.tap(/^(Raised|High) grass pollen/);
    const grass = await page
      .getByRole("dialog")
      .getByText(/you averaged/)
      .textContent();
    await tapAll("Close", "Back");
    return grass.match(/averaged (\d\.\d), otherwise (\d\.\d)/).slice(1);
  }

  async function checkEverything(today) {
    await checkHome(today);
    const [withGrass, without] = await checkInsights(today);
    const report = await exported("Text");
    expect(report).toContain(`Days logged: ${told.size} of`);
    expect(report).toContain(`Mean severity ${mean([...told.keys()])} (${told.size} days)`);
    const asNeeded = daysWhere(({ tookAsNeeded }) => tookAsNeeded).length;
    if (asNeeded > 0)
      expect(report).toContain(`As-needed medicine: On at least ${asNeeded} of ${told.size} logged days`);
    else expect(report).not.toContain("As-needed medicine: On at least");
    expect(report).toMatch(new RegExp(`grass pollen.*mean ${withGrass} with .*, ${without} without`));
    return report;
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
    Object.assign(told.get(day), { tookUsual: true });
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
    for (const name of ["Settings", /^Treatments/, "Add a remedy"]) await app.tap(name);
    await page.getByLabel("What did you start?").fill("Mattress covers");
    await journey.saveTreatment("Mattress covers");
  }

  async function describeHardDay(day) {
    await app.tap("Log now");
    await app.tap(/^Severity 5/, "radio");
    for (const name of ["Cetirizine", "Sleep"]) await app.tap(name, "checkbox");
    await app.tap("Save");
    await expect(page.getByText("Worst of 2 entries today: 5")).toBeVisible();
    Object.assign(told.get(day), { severity: 5, tookAsNeeded: true });
  }

  await test.step("open the version 1 diary, add two medicines and test the cat", async () => {
    await app.open("/health", { diary: null, now: `${DAYS[0]}T08:00:00+02:00` });
    await storeDatabase(page, backend.url, await version1Diary(BEFORE_UPGRADE));
    await page.goto(backend.url);
    await checkEverything(DAYS[0]);

    for (const [name, kind, isDaily] of [
      ["Cetirizine", /^Antihistamine/, false],
      ["Mometasone", /^Steroid nasal spray/, true],
    ]) {
      await tapAll("Settings", /^Treatments/, "Add a medicine");
      await page.getByLabel("Name of the medicine").fill(name);
      if (isDaily) await app.tap(/^Every day/, "switch");
      await app.tap(kind, "radio");
      await journey.saveTreatment(name);
    }
    await tapAll("Settings", /^Test a suspect/);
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
    expect(report).toMatch(new RegExp(`Cat: (Likely|Strong). Days answered: ${yes} yes, ${no} no.`));
    expect(report).toContain("Cetirizine (Antihistamine) ≥ 1");
    expect(report).toMatch(new RegExp(`Mometasone .*Taken on ${daysWhere(({ tookUsual }) => tookUsual).length} days`));
    const [, verdict] = report.match(/Mattress covers \(.*since 8 Jun 2026\): ([^.]+)\./);
    expect(verdict).toMatch(/^(No sign|Not clear|Too early)/);

    await app.tap("Insights");
    await expect(app.control("button", /^Cat, /)).toContainText(`${yes} yes, ${no} no`);
    await expect(app.control("button", /^Mattress covers, /)).toContainText(verdict);
    await app.tap("Back");
    return report;
  });

  const csv = await exported("CSV");
  const rows = csv.trim().split("\r\n").slice(1);
  expect(rows.map((row) => row.slice(0, 10))).toEqual([...told.keys(), HARD_DAY].sort());
  expect(rows.filter((row) => !/measured/i.test(row)).map((row) => row.slice(0, 10))).toEqual(AWAY);

  await test.step("back up, delete all and restore", async () => {
    const file = await journey.backUp();
    await tapAll("Delete all data", "Delete everything");
    await journey.restore(file);
  });

  expect(await checkEverything(lastDay)).toBe(report);
  expect(await exported("CSV")).toBe(csv);
});
