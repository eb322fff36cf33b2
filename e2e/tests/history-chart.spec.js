import { sampleEntry, simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";

const rows = (app) => app.control("button", /, Severity \d/);
const entryOn = (day, severity, changes) => sampleEntry(`${day}T09:00:00+02:00`, severity, changes);
const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
};
const pointsOf = (path) =>
  path.evaluate((element) => {
    const { left, top } = element.ownerSVGElement.getBoundingClientRect();
    const points = element.getAttribute("d").matchAll(/[ML]([\d.]+) ([\d.]+)/g);
    return [...points].map(([, x, y]) => [left + Number(x), top + Number(y)]);
  });

test("the dates under the chart suit its period", async ({ app, page }) => {
  await app.open("/history", { diary: simulateDiary({ days: 1200 }) });
  const dates = page.locator("svg:has([data-testid=medicine-days]) text");
  for (const [period, labels] of [
    ["7 days", ["Thu", "Fri", "Sat", "Sun", "Mon", "Tue", "Wed"]],
    ["30 days", ["3 Jun", "10 Jun", "17 Jun", "24 Jun", "1 Jul"]],
    ["90 days", ["8 Apr", "29 Apr", "20 May", "10 Jun", "1 Jul"]],
    ["All", ["2024", "2025", "2026"]],
  ]) {
    await app.tap(period, "radio");
    await expect(dates).toHaveText(labels);
  }
});

test("a bar opens its day, and the gap beside it logs the next", async ({ app, page }) => {
  const { conditions } = simulateDiary({ days: 30 });
  const entries = [entryOn("2026-06-10", 4), entryOn("2026-06-12", 1)];
  await app.open("/history", { diary: { entries, conditions } });
  const bars = page.getByTestId("bar");
  await expect(bars).toHaveCount(2);
  const [[first, y], [second]] = [await middleOf(bars.first()), await middleOf(bars.last())];

  await page.touchscreen.tap(first, y);
  const day = page.getByRole("dialog");
  await expect(day).toHaveAccessibleName(/^Wed,? 10 Jun/);
  await expect(day.getByRole("button", { name: /Severity 4/ })).toBeVisible();
  await expect(day.getByRole("group", { name: /^Grass, \d/ })).toBeVisible();
  await app.tap("Previous day");
  await expect(day).toHaveAccessibleName(/^Tue,? 9 Jun/);
  await app.tap("Close");

  const plot = app.control("button", "Open a day of the chart");
  await plot.click({ position: { x: (first + second) / 2 - (await plot.boundingBox()).x, y: 60 } });
  await app.tap(/Log severity 3/);
  await expect(app.control("button", /^Thu,? 11 Jun, Severity 3/)).toBeVisible();
  await expect(bars).toHaveCount(3);
});

test("a month of a long diary opens as its days, is named in a search, and leads back to the chart", async ({
  app,
  page,
}) => {
  await app.open("/history", { diary: simulateDiary({ days: 1200, entries: 1200 }) });
  await app.tap("All", "radio");
  await app.control("img", /by month/).waitFor();
  await page.touchscreen.tap(...(await middleOf(page.getByTestId("bar").nth(2))));
  const month = app.control("radio", "1 May – 31 May 2023");
  await expect(month).toBeChecked();
  await expect(app.control("img", /Severity by day. 31 days logged/)).toBeVisible();
  await expect(rows(app).first()).toHaveAccessibleName(/31 May 2023/);
  await app.tap("Export for doctor");
  await expect(page).toHaveURL(/export\?from=2023-05-01&to=2023-05-31$/);
  for (const name of ["Close", "Search and filter"]) await app.tap(name);
  await expect(month).toBeChecked();
  await app.tap("Back");
  await expect(app.control("img", /by month/)).toBeVisible();
});

test("pollen, medicine days and a remedy line up with the bars", async ({ app, page, backend }) => {
  backend.fail("/conditions");
  const [template] = simulateDiary({ days: 1 }).conditions;
  const grassOn = (date, grass, source) => ({
    ...template,
    date,
    pollen: { ...template.pollen, grass },
    source: { ...template.source, pollen: source },
  });
  const diary = {
    entries: [entryOn("2026-06-02", 5, { medication: true }), entryOn("2026-07-01", 2, { medication: true })],
    conditions: [grassOn("2026-06-02", 10, "measured"), grassOn("2026-07-01", 4, "estimate")],
    remedies: [
      { id: "covers", label: "Mattress covers", from: "2026-06-17", until: null },
      { id: "old", label: "Air filter", from: "2026-01-01", until: "2026-06-01" },
    ],
  };
  await app.open("/history", { diary });
  await app.tap("Grass", "checkbox");
  await expect(page.getByText("Typical for the season")).toBeVisible();

  const dots = await pointsOf(page.getByTestId("medicine-days"));
  for (const [index, line] of ["levels", "estimated-levels"].entries()) {
    const bar = await page.getByTestId("bar").nth(index).boundingBox();
    const [[x, y]] = await pointsOf(page.getByTestId(line));
    for (const miss of [x - bar.x - bar.width / 2, y - bar.y, dots[index][0] - x])
      expect(Math.abs(miss)).toBeLessThan(1);
  }
  await expect(page.getByText("Mattress covers · since 17 Jun 2026")).toBeVisible();
  const [band, lane] = [page.getByTestId("remedy"), page.getByTestId("remedy").locator("..")];
  expect((await band.boundingBox()).width / (await lane.boundingBox()).width).toBeCloseTo(0.5, 1);
});

test("an allergen without readings says so, and draws no zeros", async ({ app, page, backend }) => {
  backend.fail("/conditions");
  await app.open("/history", { diary: { entries: [entryOn("2026-06-10", 2)] } });
  await app.tap("Grass", "checkbox");
  await expect(page.getByText("Grass: no data for these days")).toBeVisible();
  await expect(app.control("checkbox", "Year before")).toHaveCount(0);
});

test("the year before shows the same weeks", async ({ app, page }) => {
  const entries = [entryOn("2025-06-25", 5), entryOn("2025-06-26", 4), entryOn("2026-06-25", 1)];
  await app.open("/history", { diary: { entries } });
  await app.tap("7 days", "radio");
  await app.tap("Year before", "checkbox");
  await expect(page.getByText("26 Jun – 2 Jul 2025")).toBeVisible();
  await expect(app.control("img", "Year before. 1 day logged · average 4.0 · worst 4")).toBeVisible();
});

test("filters combine, look past the period when asked, and end when closed", async ({ app, page }) => {
  const medicines = [{ id: "m", name: "Loratadine", kind: "antihistamine", courses: [], removed: false }];
  const entries = [
    entryOn("2026-06-30", 1, { triggerTags: ["pets"] }),
    entryOn("2026-06-29", 2, { triggerTags: ["pets"], medication: true, medicines: ["m"] }),
    entryOn("2026-06-28", 3, { medication: false }),
    entryOn("2026-01-05", 4, { triggerTags: ["pets"], note: "Übel at Anna’s" }),
  ];
  await app.open("/history", { diary: { entries, medicines } });
  await app.tap("Search and filter");
  await app.tap("Pets", "checkbox");
  await expect(rows(app)).toHaveText([/Slight/, /Mild/]);
  await expect(page.getByText("2 entries · 2 days")).toBeVisible();
  await app.tap("Loratadine", "checkbox");
  await expect(rows(app)).toHaveText([/Mild.*Loratadine/]);
  await app.tap("Loratadine", "checkbox");
  await app.control("searchbox", "Search notes and tags").fill("übel");
  await app.tap("Search the whole diary");
  await expect(rows(app)).toHaveText([/Severe/]);
  await app.tap("Stop filtering");
  await expect(app.control("img", /4 days logged/)).toBeVisible();
});

test("an entry dated next year is in no period, and counts once its date is fixed", async ({ app, page }) => {
  await app.open("/history", { diary: { entries: [entryOn("2026-06-30", 1), entryOn("2027-06-29", 5)] } });
  for (const period of ["All", "7 days"]) {
    await app.tap(period, "radio");
    await expect(page.getByText("25 Jun – 1 Jul 2026")).toBeVisible();
    await expect(rows(app)).toHaveCount(1);
  }
  await expect(app.control("heading", "1 entry has a date that can’t be right")).toBeVisible();
  await app.tap("Fix the date, 29 Jun 2027 · Extreme");
  await app.tap(/^When/);
  await page.getByLabel("Date and time").fill("2026-06-29T09:00");
  for (const name of ["Done", "Save"]) await app.tap(name);
  await expect(app.control("img", /2 days logged.*worst 5/)).toBeVisible();
  await expect(page.getByText("can’t be right")).toHaveCount(0);
});
