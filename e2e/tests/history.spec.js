import { sampleEntry, simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";

const rows = (app) => app.control("button", /, Severity \d/);

test("the filters count today and the days before it", async ({ app }) => {
  const entries = ["06-25", "06-24", "06-02", "06-01", "04-03", "04-02"].map((day) =>
    sampleEntry(`2026-${day}T00:10:00+02:00`, 2),
  );
  await app.open("/history", { diary: { entries } });
  for (const [filter, count] of Object.entries({ "7 days": 1, "30 days": 3, "90 days": 5, All: 6 })) {
    await app.tap(filter, "radio");
    await expect(rows(app)).toHaveCount(count);
  }
});

test("History never opens on the entries from before a tap", async ({ app, page }) => {
  await app.open();
  await app.tap(/Log severity 4/);
  await app.tap("History");
  await expect(rows(app)).toHaveText([/Severe/]);
  await app.tap("Back");
  await page.evaluate(() => {
    const named = (start) => document.querySelector(`[aria-label^="${start}"]`);
    let hasTapped = false;
    new MutationObserver(() => {
      globalThis.showedOldRow ||= named("Today, Severity 4") !== null;
      if (hasTapped || !document.body.textContent.includes("Logged 1")) return;
      hasTapped = true;
      named("History").click();
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await app.tap(/Log severity 1/);
  await expect(rows(app)).toHaveText([/Slight/]);
  expect(await page.evaluate(() => globalThis.showedOldRow)).toBe(false);
});

test("a swipe deletes an entry, and Undo brings it back", async ({ app, page }) => {
  const entries = [sampleEntry("2026-06-30T09:00:00+02:00", 2), sampleEntry("2026-06-29T09:00:00+02:00", 3)];
  await app.open("/history", { diary: { entries } });
  const { x, y, width } = await rows(app).first().boundingBox();
  await page.mouse.move(x + width - 20, y + 25);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 25, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText("Entry deleted")).toBeVisible();
  await expect(rows(app)).toHaveText([/Moderate/]);
  await expect(rows(app)).toBeInViewport({ ratio: 1 });
  await app.tap("Undo");
  await expect(rows(app)).toHaveCount(2);
});

test("ten years show as months, and the list loads as it scrolls", async ({ app, page }) => {
  await app.open("/history", { diary: simulateDiary({ days: 3650, entries: 11_000 }) });
  await app.tap("All", "radio");
  await expect(app.control("img", /Average severity by month. 3650 days/)).toBeVisible();
  await rows(app).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.control("button", /May, Severity/).first()).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
  expect(await rows(app).count()).toBeLessThan(40);
});

test("an entry from before the clocks changed, or over a year old, keeps its time when saved", async ({ app }) => {
  const entries = [sampleEntry("2026-03-27T21:15:00+01:00", 2), sampleEntry("2024-01-05T07:05:00+01:00", 2)];
  await app.open("/history", { diary: { entries }, now: "2026-04-10T12:00:00+02:00" });
  await app.tap("All", "radio");
  for (const [day, time] of [
    ["27 Mar", "21:15"],
    ["5 Jan 2024", "07:05"],
  ]) {
    await app.tap(new RegExp(`${day}, Severity`));
    await app.tap(/Severity 3/, "radio");
    await app.tap("Save");
    await expect(app.control("button", new RegExp(`${day}, Severity 3, Moderate, ${time}`))).toBeVisible();
  }
});

test("a form opened at 23:59 and saved at 00:01 makes one entry on the new day", async ({ app, page }) => {
  await app.open("/log", {
    diary: { entries: [sampleEntry("2026-07-01T09:00:00+02:00", 1)] },
    now: "2026-07-01T23:59:00+02:00",
  });
  await app.tap(/Severity 4/, "radio");
  await app.travelTo("2026-07-02T00:01:00+02:00");
  await app.tap("Save");
  await expect(page.getByText("You logged 4 today")).toBeVisible();
  await app.tap("History");
  await expect(rows(app)).toHaveText([/4Severe00:01/, /1Slight09:00/]);
});

test.describe("after a flight from Singapore to Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("an entry keeps its day and time, though that day has not begun here", async ({ app }) => {
    await app.open("/history", {
      diary: { entries: [sampleEntry("2026-07-02T00:30:00+08:00", 3)] },
      now: "2026-07-01T18:00:00-07:00",
    });
    await expect(rows(app)).toHaveAccessibleName("Thu 2 Jul, Severity 3, Moderate, 00:30");
  });
});

test("a row can be tapped the moment History opens, however slow the phone", async ({ app, page }) => {
  await app.open("/", { diary: simulateDiary({ days: 30, entries: 60 }) });
  const browser = await page.context().newCDPSession(page);
  for (const rate of [1, 2, 3]) {
    await browser.send("Emulation.setCPUThrottlingRate", { rate });
    await app.tap("History");
    await rows(app).first().click();
    await expect(app.control("dialog", "Edit entry")).toBeVisible();
    await app.tap("Close");
    await app.tap("Back");
  }
});

test("a match at the end of a long note is in view, and an export starts from no choice of History's own", async ({
  app,
  page,
}) => {
  const note = `${"Sneezed all morning. ".repeat(12)}Straße`;
  await app.open("/history", { diary: { entries: [sampleEntry("2026-06-30T09:00:00+02:00", 2, { note })] } });
  await app.tap("Export for doctor");
  await expect(page).toHaveURL(/\/export$/);
  for (const name of ["Close", "Search and filter"]) await app.tap(name);
  await page.getByRole("searchbox").fill("strasse");
  await page.getByText("1 entry · 1 day").waitFor();
  expect(await page.getByText(note).evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
});
