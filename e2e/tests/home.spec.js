import { SENSITIVITIES } from "@allergy-diary/domain";
import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";

const week = (app) => app.control("group", "Last seven days").getByRole("button");
const sheet = (page) => page.getByRole("dialog").last();
const pick = (page, severity) => sheet(page).getByRole("button", { name: `Log severity ${severity}` });
const bottomOf = async (locator) => {
  const { y, height } = await locator.boundingBox();
  return y + height;
};

test.describe("catching up", () => {
  test("after twelve silent days, each day of the week takes two taps", async ({ app, page }) => {
    await app.open("/", { diary: { entries: [sampleEntry("2026-06-18T09:00:00+02:00", 4)] } });
    const severities = [3, 0, 1, 5, 2, 2, 4];
    for (const [index, severity] of severities.entries()) {
      await expect(week(app).nth(index)).toHaveAccessibleName(/not logged/);
      await week(app).nth(index).click();
      // The toast of the day before stays for 8 s, and must not be in the way.
      await pick(page, severity).click({ timeout: 5000 });
      await expect(week(app).nth(index)).toHaveAccessibleName(new RegExp(`: ${severity} of 5`));
    }
    await app.tap("History");
    await app.tap("7 days", "radio");
    await expect(app.control("img", /7 days logged · average 2.4/)).toBeVisible();
  });

  test("a double tap on the number logs that day once, and nothing for today", async ({ app, page }) => {
    await app.open();
    await app.tap("Mon: not logged, 29 Jun");
    await pick(page, 2).hover();
    const { x, y } = await pick(page, 2).boundingBox();
    await page.mouse.click(x + 20, y + 40);
    await page.waitForTimeout(300);
    await page.mouse.click(x + 20, y + 40);
    await app.tap("History");
    await expect(app.control("button", /, Severity \d/)).toHaveAccessibleName(/^Mon,? 29 Jun, Severity 2/);
  });

  test("Undo empties the day again", async ({ app, page }) => {
    await app.open();
    await app.tap("Tue: not logged, 30 Jun");
    await pick(page, 3).click();
    await app.control("button", /^Tue: 3 of 5/).waitFor();
    await app.tap("Undo");
    await expect(app.control("button", "Tue: not logged, 30 Jun")).toBeVisible();
  });

  test("a logged day shows its worst, opens its entries, and follows an edit", async ({ app, page }) => {
    const entries = [sampleEntry("2026-06-29T09:00:00+02:00", 1), sampleEntry("2026-06-29T18:00:00+02:00", 4)];
    await app.open("/", { diary: { entries } });
    await app.tap("Mon: 4 of 5, Severe, 29 Jun");
    await expect(sheet(page).getByRole("button", { name: /, Severity \d/ })).toHaveText([/09:00/, /18:00/]);
    await app.tap(/Severity 4, Severe, 18:00/);
    await app.tap(/Severity 2/, "radio");
    await app.tap("Save");
    await expect(app.control("button", /Severity 2, Mild, 18:00/)).toBeVisible();
    await app.tap("Close");
    await expect(app.control("button", "Mon: 2 of 5, Mild, 29 Jun")).toBeVisible();
  });

  test("the full form opens on the chosen day", async ({ app }) => {
    await app.open();
    await app.tap("Sat: not logged, 27 Jun");
    await app.tap("Log with details");
    await app.tap(/Severity 3/, "radio");
    await app.tap("Save");
    await expect(app.control("button", /^Sat,? 27 Jun, Severity 3/)).toBeVisible();
  });

  test("the week moves on at midnight", async ({ app }) => {
    await app.open("/", { now: "2026-07-01T23:50:00+02:00" });
    await expect(week(app).last()).toHaveAccessibleName("Wed: not logged, 1 Jul");
    await app.travelTo("2026-07-02T00:01:00+02:00");
    await expect(week(app).last()).toHaveAccessibleName("Thu: not logged, 2 Jul");
    await expect(week(app)).toHaveCount(7);
  });

  test("a link to a day that cannot be logged offers no numbers", async ({ app, page, backend }) => {
    await app.open("/day#2026-07-02");
    await expect(page.getByText("This day has not begun yet.")).toBeVisible();
    await expect(pick(page, 2)).toHaveCount(0);
    await page.goto(`${backend.url}/health`);
    await page.goto(`${backend.url}/day#2026-02-31`);
    await expect(week(app)).toHaveCount(7);
    await expect(page.getByRole("dialog")).toHaveCount(0);
  });
});

const LONG_NAME = "Sant Julià de Vilatorta i Vilalleons del Montseny";

for (const sensitivities of [["dustMite"], SENSITIVITIES]) {
  test(`with ${sensitivities} and a long town name, the risk, own allergens, brief and one-tap row share a screen`, async ({
    app,
    page,
    backend,
  }) => {
    // What a 390×844 phone has left between its status bar and its home bar.
    await page.setViewportSize({ width: 390, height: 844 - 47 - 22 });
    backend.setConditions({ source: { pollen: "estimate", weather: "estimate" } });
    const profile = sampleProfile({ sensitivities: [...sensitivities], homeName: LONG_NAME });
    await app.open("/", { diary: { ...simulateDiary({ days: 30 }), profile } });
    const notice = app.control("button", /^Your insights are ready/);
    const own = app.control("group", "Your allergens").getByRole("group");
    await expect(page.getByText("Stand-in morning brief")).toBeVisible();
    await expect(own).toHaveCount(sensitivities.length - 1);
    const outdoors = page.getByText("Dust mite risk comes from outdoor weather");
    for (const part of [notice, app.control("group", /^Your risk/), outdoors, app.control("button", /Log severity 5/)])
      await expect(part).toBeInViewport({ ratio: 1 });

    const footer = await app.control("heading", "How do you feel?").boundingBox();
    const titleAndFirstLine = (await bottomOf(app.control("heading", "Morning brief"))) + 32;
    expect(titleAndFirstLine).toBeLessThan(footer.y - 12);
  });
}

test("a notice that arrives takes no tap that was meant for what it pushed aside", async ({ app, page }) => {
  // Looks at the spot in the very frame in which the notice appears.
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const notice = document.querySelector('[aria-label^="Your insights are ready"]');
      if (!notice || "isExposed" in window) return;
      const { x, y } = notice.getBoundingClientRect();
      window.isExposed = notice.contains(document.elementFromPoint(x + 20, y + 20));
    }).observe(document, { childList: true, subtree: true });
  });
  await app.open("/", { diary: simulateDiary({ days: 30 }) });
  await app.tap(/^Your insights are ready/);
  await app.control("heading", "Insights").waitFor();
  expect(await page.evaluate(() => window.isExposed)).toBe(false);
});

test("at 360×640, today and a missed day are logged without scrolling", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open();
  for (const control of [
    app.control("button", /Log severity 0/),
    app.control("button", /Log severity 5/),
    week(app).first(),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
  await week(app).first().click();
  await expect(pick(page, 5)).toBeInViewport({ ratio: 1 });
});

test("an estimate is marked on the score and each of its days, and explained once; a reading is not marked", async ({
  app,
  page,
  backend,
}) => {
  backend.setConditions({ pollen: { grass: 7 }, source: { pollen: "estimate" } }, { from: "2026-07-03" });
  await app.open();
  const risk = app.control("group", /^Your risk/);
  await expect(app.control("radiogroup", "Five days").getByRole("radio")).toHaveText([
    /y5.0/,
    /u5.0/,
    /≈7.0/,
    /≈7.0/,
    /≈7.0/,
  ]);
  await expect(page.getByText(/typical for the season|estimate/i)).toHaveText(["≈ Typical for the season"]);
  await expect(risk).not.toContainText("≈");
  await app.tap("Fri, 3 Jul, 7.0, High, Estimated", "radio");
  await expect(risk).toContainText(/≈7.0of 10.*High/);
  await expect(app.control("group", /^Grass/)).toHaveCount(0);
});

test.describe("on a phone in the United States", () => {
  test.use({ locale: "en-US" });

  test("the weather is in °F, mph and inches until Settings says otherwise", async ({ app, page, backend }) => {
    backend.setConditions({ tempMinC: -6, tempMaxC: 3, windKph: 16, precipMm: 6.4 });
    await app.open();
    await expect(app.control("heading", "Wednesday, July 1")).toBeVisible();
    await expect(page.getByRole("main")).toContainText(/21 to 37\s°F.*Wind 10\smph.*Rain 0.25\sin/);
    await app.tap("Settings");
    await app.tap("°C, km/h, mm", "radio");
    await app.tap("Back");
    await expect(page.getByRole("main")).toContainText(/-6 to 3\s°C.*Wind 16\skm\/h.*Rain 6.4\smm/);
  });
});

for (const locale of ["de-DE", "pl-PL"]) {
  test.describe(`in English on a ${locale} phone`, () => {
    test.use({ locale });

    test("an entry is dated 3 Jan at 20:00", async ({ app }) => {
      const entries = [sampleEntry("2026-01-03T20:00:00+01:00", 2)];
      await app.open("/history", { diary: { entries }, now: "2026-01-10T12:00:00+01:00" });
      await expect(app.control("button", /^Sat,? 3 Jan, Severity 2, Mild, 20:00$/)).toBeVisible();
    });
  });
}
