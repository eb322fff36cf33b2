import { sampleEntry } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";

const dateField = (page) => page.getByLabel("Date and time");

test("a year is refused while it is being typed, and stored with the right offset once it is whole", async ({
  app,
  page,
}) => {
  await app.open("/log");
  await app.tap(/Severity 2/, "radio");
  await app.tap(/^When/);
  for (const year of ["0002", "0020", "0202"]) await dateField(page).fill(`${year}-07-01T11:30`);
  for (const name of ["Done", "Save", /^When/]) await app.tap(name);
  await expect(page.getByText("This time is more than a year ago.")).toBeVisible();
  await expect(dateField(page)).toHaveValue("0202-07-01T11:30");
  // In UTC, or any other zone to the west, 11:30 would still be to come.
  await dateField(page).fill("2026-07-01T11:30");
  for (const name of ["Done", "Save"]) await app.tap(name);
  await expect(page.getByText("You logged 2 today")).toBeVisible();
});

test("in an edit, the entry's own time can be had back", async ({ app }) => {
  await app.open("/log#old", { diary: { entries: [sampleEntry("2026-06-20T09:15:00+02:00", 2, { id: "old" })] } });
  for (const option of ["Now", "Yesterday", "As it was"]) {
    await app.tap(/^When/);
    await app.tap(option, "radio");
  }
  await expect(app.control("button", /^When, Sat,? 20 Jun, 09:15/)).toBeVisible();
});

test.describe("at 360×640", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("the date field and a refused note's reason come into sight", async ({ app, page }) => {
    await app.open("/log");
    await app.tap(/Severity 2/, "radio");
    await app.tap(/^When/);
    await expect(dateField(page)).toBeInViewport({ ratio: 1 });
    await app.tap("Done");
    await app.control("textbox", "Note (optional)").fill("x".repeat(281));
    const reason = page.getByText(/The note is too long/);
    await expect(reason).toBeInViewport({ ratio: 1 });
    await app.tap(/Sneezing/, "checkbox");
    await expect(reason).not.toBeInViewport();
    await app.tap("Save");
    await expect(reason).toBeInViewport({ ratio: 1 });
  });

  for (const [cause, loggedAt, createdAt] of [
    ["a mistyped year", "0002-06-30T08:00:00-04:56", "2026-07-01T09:00:00+02:00"],
    ["a clock a year ahead", "2027-06-30T08:00:00+02:00", "2027-06-30T08:00:00+02:00"],
  ]) {
    test(`an entry from ${cause} opens on a suggested date, and Save mends it`, async ({ app, page }) => {
      await app.open("/log#odd", { diary: { entries: [sampleEntry(loggedAt, 3, { id: "odd", createdAt })] } });
      await expect(page.getByText(/The stored date cannot be right/)).toBeInViewport({ ratio: 1 });
      await expect(app.control("button", "When, Yesterday, 08:00")).toBeInViewport({ ratio: 1 });
      await app.tap("Save");
      await app.tap("History");
      await expect(app.control("button", "Yesterday, Severity 3, Moderate, 08:00")).toBeVisible();
    });
  }
});
