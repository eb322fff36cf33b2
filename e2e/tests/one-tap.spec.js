import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";

const rows = (app) => app.control("button", /, Severity \d/);
const undoOf = (page, text) => page.getByRole("alert").filter({ hasText: text }).locator("..").getByLabel("Undo");

test("one tap logs, a double tap makes one entry, and Undo takes it back", async ({ app, page }) => {
  await app.open();
  await app.control("button", /Log severity 4/).dblclick();
  await expect(page.getByText("You logged 4 today")).toBeVisible();
  await app.tap("Undo");
  await expect(page.getByText("Nothing logged today")).toBeVisible();
});

test("Add details edits the entry that was just logged", async ({ app, page }) => {
  await app.open();
  await app.tap(/Log severity 2/);
  await app.tap("Add details");
  await expect(app.control("radio", /Severity 2/)).toBeChecked();
  await app.tap(/Severity 5/, "radio");
  await app.control("button", "Save").dblclick();
  await expect(page.getByText("You logged 5 today")).toBeVisible();
});

test("a second number corrects the first while its toast shows, and is a new entry after that", async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap(/Log severity 5/);
  await expect(page.getByText("You logged 5 today")).toBeVisible();
  await app.tap(/Log severity 2/);
  await expect(page.getByRole("alert")).toHaveText("Logged 2 instead of 5");
  await expect(page.getByText("You logged 2 today")).toBeVisible();
  await page.clock.fastForward(9000);
  await expect(page.getByRole("alert")).toHaveCount(0);
  await app.tap(/Log severity 1/);
  await expect(page.getByText("Worst of 2 entries today: 2")).toBeVisible();
});

test("at 00:20 one more tap counts the entry for the day before, and at 04:00 that is not offered", async ({
  app,
  page,
}) => {
  await app.open("/", { now: "2026-07-02T00:20:00+02:00" });
  await app.tap(/Log severity 3/);
  await app.tap("Count for yesterday");
  await expect(page.getByText("Nothing logged today")).toBeVisible();
  await app.travelTo("2026-07-02T04:00:00+02:00");
  await app.tap(/Log severity 1/);
  await expect(app.control("button", "Add details")).toBeVisible();
  await expect(app.control("button", "Count for yesterday")).toHaveCount(0);
  await app.tap("History");
  await expect(rows(app).last()).toHaveAccessibleName("Yesterday, Severity 3, Moderate, 23:59");
});

test("the questions after a log leave the numbers where they were on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const profile = sampleProfile({ tagTest: { tagId: "pets", since: "2026-06-01" } });
  const medicines = [{ id: "m", name: "Cetirizine", kind: "antihistamine", courses: [{ from: null, until: null }] }];
  await app.open("/", { diary: { profile, medicines } });
  const zero = app.control("button", /Log severity 0/);
  await expect(page.getByText("Nothing logged today")).toBeVisible();
  const before = await zero.boundingBox();
  await zero.click();
  await app.control("group", "“Pets” today?").getByLabel("Yes").dblclick();
  await expect(app.control("group", "Usual medicines?")).toBeInViewport({ ratio: 1 });
  await expect.poll(() => zero.boundingBox()).toEqual(before);
  await undoOf(page, "“Pets” today? Yes").click();
  await expect(app.control("group", "“Pets” today?")).toBeVisible();
});

test("each deletion names its entry and can be undone, also after another is opened and deleted", async ({
  app,
  page,
}) => {
  const entries = [sampleEntry("2026-06-30T09:00:00+02:00", 2), sampleEntry("2026-06-30T18:00:00+02:00", 4)];
  await app.open("/history", { diary: { entries } });
  for (const severity of [2, 4]) {
    await app.tap(new RegExp(`Yesterday, Severity ${severity}`));
    await app.tap("Delete");
  }
  await expect(page.getByRole("alert")).toHaveText([/09:00, severity 2/, /18:00, severity 4/]);
  await undoOf(page, "Yesterday, 09:00, severity 2").click();
  await undoOf(page, "Yesterday, 18:00, severity 4").click();
  await expect(rows(app)).toHaveCount(2);
});

test("a toast is never see-through, and ends on time although it is held", async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => {
    window.opacities = new Set();
    (function look() {
      for (let box = document.querySelector("[role=alert]"); box; box = box.parentElement)
        window.opacities.add(getComputedStyle(box).opacity);
      requestAnimationFrame(look);
    })();
  });
  await app.tap(/Log severity 3/);
  await page.getByRole("alert").hover();
  await page.mouse.down();
  await page.clock.fastForward(8000);
  await expect(page.getByRole("alert")).toHaveCount(0);
  expect(await page.evaluate(() => [...window.opacities])).toEqual(["1"]);
});

test("no toast covers any part of a sheet, short or tall", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const entries = ["09", "18"].map((hour) => sampleEntry(`2026-06-30T${hour}:00:00+02:00`, 2));
  await app.open("/day#2026-06-30", { diary: { entries } });
  await app.tap(/18:00/);
  // The toast is to stay, however slow the machine.
  await page.evaluate(() => {
    const wait = window.setTimeout;
    window.setTimeout = (work, ms) => wait(work, ms === 8000 ? 80_000 : ms);
  });
  await app.tap("Delete");
  await page.getByRole("alert").waitFor();
  // Whatever of the sheet lies at the toast's corners is only its background.
  const covered = () =>
    page.evaluate(() => {
      const { top, bottom } = document.querySelector("[role=alert]").parentElement.getBoundingClientRect();
      const points = [top + 1, (top + bottom) / 2, bottom - 1].flatMap((y) => [40, 180, 320].map((x) => [x, y]));
      const parts = "[role=dialog] :is(h1, textarea, [aria-label], [dir])";
      const sheet = [...document.querySelectorAll("[role=dialog]")].at(-1);
      return points.flatMap((at) =>
        document.elementsFromPoint(...at).filter((it) => sheet.contains(it) && it.matches(parts)),
      ).length;
    });
  await expect.poll(covered).toBe(0);
  await app.tap("Previous day");
  await page.getByText("How was this day?").waitFor();
  await expect.poll(covered).toBe(0);
  await app.tap("Log with details");
  await app.control("dialog", "Log entry").waitFor();
  await expect.poll(covered).toBe(0);
});
