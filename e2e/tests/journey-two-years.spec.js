import { addDays, eachDay } from "@allergy-diary/domain";
import { storeDatabase } from "@allergy-diary/tools/browser";
import { expect } from "../support/fixtures.js";
import { journeyTest } from "../support/journey.js";
import {
  IN_SPREADSHEET,
  IN_VERSION_2,
  severityOn,
  SPREADSHEET,
  tookTabletOn,
  TREATED_FROM,
  version2Diary,
} from "../support/two-years.js";

const test = journeyTest();

const every = (step, from, to) => eachDay(from, to).filter((_, n) => n % step === 0);
const COLD = eachDay("2025-10-08", "2025-10-10");
const MISSED_DOSE = "2026-06-09";

test("two years, from a version 2 diary and a spreadsheet to the second season's report", async ({
  app,
  page,
  backend,
  journey,
}) => {
  test.setTimeout(900_000);
  const { told, daysWhere, mean, shown, tapAll, wakeAt, answer } = journey;
  const allergyDays = () => daysWhere(({ ill }) => !ill);
  const badDaysOf = (year) => daysWhere(({ ill, severity }, day) => !ill && severity >= 3 && day.startsWith(year));

  async function live(days) {
    for (const day of days) {
      await wakeAt(`${day}T19:00:00Z`);
      await journey.logInOneTap(day, severityOn(day));
      if (day < TREATED_FROM) continue;
      await answer(/Usual medicines/, day === MISSED_DOSE ? "None taken" : "Yes");
      told.get(day).tookUsual = day !== MISSED_DOSE;
    }
  }

  /** Home, both briefs, Insights and the report, on the morning after the last logged day. */
  async function checkEverything(...onInsights) {
    const yesterday = daysWhere(() => true).at(-1);
    const today = addDays(yesterday, 1);
    await app.control("group", "Last seven days").waitFor();
    await wakeAt(`${today}T07:30:00Z`);
    await journey.checkWeekStrip(today);
    // Both settle once the days' conditions have come, and a brief is written again only while it is in view.
    await expect(async () => {
      await app.tap("Insights");
      const outlook = await page.getByLabel(/^Today: about/).getAttribute("aria-label");
      await app.tap("Back");
      const expected = `around ${outlook.match(/\d\.\d/)[0]} out of 5 today`;
      await expect(shown(/^At this time of year/)).toContainText(expected, { timeout: 4000 });
    }).toPass({ timeout: 30_000 });
    await app.tap("Insights");
    await journey.checkWeeklyBrief(today);
    for (const text of onInsights) await expect(shown(text).first()).toBeVisible();
    await app.tap(/^(Hints and the rest|What was checked)/);
    await expect(shown(`Days logged: ${allergyDays().length},`)).toBeVisible();
    await app.tap("Back");

    const report = await journey.exported("Text");
    expect(report).toContain(`Days logged: ${told.size} of`);
    expect(report).toContain(`Mean severity ${mean(allergyDays())} (${allergyDays().length} days)`);
    expect(report).toMatch(new RegExp(`Severity 3 or more on (at least )?${badDaysOf("20").length} of`));
    expect(report).toContain(`Cetirizine (Antihistamine) ≥ ${daysWhere((_, day) => tookTabletOn(day)).length}`);
    return report;
  }

  await test.step("open the version 2 diary, and bring in the spreadsheet", async () => {
    await app.open("/health", { diary: null, now: "2025-08-25T06:00:00Z" });
    await storeDatabase(page, backend.url, await version2Diary());
    await page.goto(backend.url);
    for (const day of IN_VERSION_2) told.set(day, { severity: severityOn(day) });
    await checkEverything(/^Your last season was logged from 15 Jun to 20 Jul/);

    await tapAll("Settings", "Import a CSV diary");
    await journey.choose("hay-fever.csv", Buffer.from(SPREADSHEET));
    await app.tap("Continue");
    await shown("How bad is each value?").waitFor();
    await tapAll("Continue", "Add to my diary");
    await expect(shown(`Entries added: ${IN_SPREADSHEET.length}.`)).toBeVisible();
    await app.tap("Done");
    await page.goto(backend.url);
    for (const day of IN_SPREADSHEET) told.set(day, { severity: severityOn(day) });
  });

  const firstSeason = `Your last season ran from 20 May to 20 Jul: ${badDaysOf("2025").length} bad days.`;

  await test.step("the season has ended", async () => {
    await checkEverything(firstSeason);
    await app.tap(/^Your season has ended/);
    await app.tap(/^Rest daily notifications/, "switch");
    await expect(app.control("switch", /^Rest daily notifications/)).toBeChecked();
    await app.tap("Close");
    await expect(app.control("button", /^Your season has ended/)).toBeHidden();
  });

  await test.step("a cold", async () => {
    await live(["2025-10-06", "2025-10-07"]);
    for (const day of COLD) {
      await wakeAt(`${day}T19:00:00Z`);
      if (day === COLD[0]) {
        await app.tap("Log now");
        await app.tap(/^Severity 4/, "radio");
        await app.tap("Cold or flu", "checkbox");
        await app.tap("Save");
        await expect(shown("You logged 4 today")).toBeVisible();
      } else {
        await journey.logInOneTap(day, 4);
        await answer("Still a cold or flu?", "Yes");
      }
      told.set(day, { severity: 4, ill: true });
    }
    await live(["2025-10-12"]);
    await answer("Still a cold or flu?", "No");
    expect(await checkEverything(firstSeason)).toContain(`Cold or flu: ${COLD.length} days`);
  });

  await test.step("a winter away, in which a treatment began", async () => {
    await wakeAt("2026-03-30T09:00:00Z");
    await journey.checkWeekStrip("2026-03-30");
    await tapAll("Settings", /^Treatments/, "Add a medicine");
    await page.getByLabel("Name of the medicine").fill("Grass tablet");
    await app.tap(/^Every day/, "switch");
    await page.getByLabel("First day").fill(TREATED_FROM);
    await app.tap(/^Immunotherapy/, "radio");
    await journey.saveTreatment("Grass tablet");
    await live(every(3, "2026-03-30", "2026-04-17"));
    expect(await checkEverything("Too early to say")).toMatch(
      /Grass tablet \(Immunotherapy, since 12 Jan 2026\): Too early/,
    );
  });

  const notice = app.control("button", /^Last time, your season began on 20\sMay/);

  await test.step("the notice in spring", async () => {
    await expect(notice).toBeHidden();
    await live(every(2, "2026-04-29", "2026-05-03"));
    await expect(notice).toBeVisible();
  });

  await test.step("a new phone", async () => {
    const before = await checkEverything();
    const file = await journey.backUp();
    await page.goto(`${backend.url}/health`);
    const session = await page.context().newCDPSession(page);
    await session.send("Storage.clearDataForOrigin", { origin: backend.url, storageTypes: "all" });
    await page.goto(backend.url);
    await journey.restore(file);
    expect(await checkEverything()).toBe(before);
    await expect(notice).toBeVisible();
  });

  await test.step("the second season, and the report", async () => {
    await live([
      ...every(3, "2026-05-06", "2026-05-18"),
      ...every(2, "2026-05-20", "2026-07-20"),
      ...every(3, "2026-07-22", "2026-08-16"),
    ]);
    const report = await checkEverything(
      /^Your season was milder than the year before: 2.4 of 5, against 4.4/,
      "Helped",
    );

    const compared = daysWhere((_, day) => day >= "2026-05-20" && day <= "2026-07-20");
    const yearBefore = compared.map((day) => day.replace("2026", "2025"));
    const bad = (days) => days.filter((day) => told.get(day).severity >= 3).length;
    expect(report).toContain(`Mean severity (0–5): ${mean(yearBefore)} → ${mean(compared)}`);
    expect(report).toContain(`Days at severity 3 or more: ${bad(yearBefore)} → ${bad(compared)}`);
    const taken = daysWhere(({ tookUsual }) => tookUsual).length;
    expect(report).toMatch(new RegExp(`Grass tablet \\(.*\\): Helped. Taken on ${taken} `));
  });
});
