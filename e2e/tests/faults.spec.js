import { simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";
import { doubleTextSize } from "../support/look.js";
import { savedPlaces, searchFor } from "../support/places.js";

const diary = { ...simulateDiary({ days: 40 }), places: savedPlaces("lisbon", "berlin") };

const FAULTS = {
  "answers too slowly": { delayMs: 600_000 },
  "answers with garbage": { reply: "garbage" },
  "sends half a reply": { reply: "half" },
  "drops the connection": { reply: "drop" },
};

for (const [fault, how] of Object.entries(FAULTS)) {
  test(`when the backend ${fault}, logging works and no screen is left spinning`, async ({ app, page, backend }) => {
    test.slow();
    const settles = (text) =>
      expect(async () => {
        await page.clock.fastForward(20_000);
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 500 });
        await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0, { timeout: 500 });
      }).toPass({ intervals: [100], timeout: 60_000 });

    backend.fail("/", how);
    await app.open("/", { diary });
    await app.tap(/Log severity 2/);
    await expect(page.getByText("You logged 2 today")).toBeVisible();
    await settles("The forecast could not be loaded.");

    for (const [taps, text] of [
      [["Insights"], "Triggers"],
      [
        ["Back", "Map"],
        ["garbage", "half"].includes(how.reply) ? "The map could not be loaded" : "Offline — map unavailable",
      ],
      [["Back", "Places", /^Lisbon/], "The season could not be loaded."],
      [["Back", "Compare"], "The season could not be loaded."],
    ]) {
      for (const name of taps) await app.tap(name);
      await settles(text);
    }
    await app.tap("Back");
    await searchFor(page, "Paris");
    await settles("The search did not work.");
    backend.recover();
    await app.tap("Try again");
    await expect(app.control("button", /^Paris/)).toBeVisible();
  });
}

test("when the storage is full, a save says so and keeps the form, and no entry is lost", async ({
  app,
  page,
  context,
  backend,
}) => {
  await app.open("/log", { diary });
  await app.control("button", "Save").waitFor();
  const devTools = await context.newCDPSession(page);
  await devTools.send("Storage.overrideQuotaForOrigin", { origin: backend.url, quotaSize: 1 });
  // An open file keeps the room that it was already granted.
  await page.reload();
  await app.tap(/Severity 5/, "radio");
  await app.control("textbox", "Note (optional)").fill("Hay barn");
  await app.tap("Save");
  await expect(page.getByText(/^Not saved/)).toBeVisible();

  await devTools.send("Storage.overrideQuotaForOrigin", { origin: backend.url });
  await app.tap("Save");
  await expect(page.getByText("You logged 5 today")).toBeVisible();
  await page.goto(`${backend.url}/history`);
  await app.tap("All", "radio");
  await expect(app.control("img", new RegExp(`${diary.entries.length + 1} days logged`))).toBeVisible();
});

test("when another page has not yet let go of the files, the diary opens once it has", async ({
  app,
  page,
  context,
  backend,
}) => {
  await app.open("/health", { diary });
  const other = await context.newPage();
  await other.goto(`${backend.url}/health`);
  await other.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    const { value: file } = await pool.values().next();
    window.held = await file.createWritable();
  });
  await page.goto(backend.url);
  await expect(page.getByText("Already open in another tab")).toBeVisible({ timeout: 30_000 });
  await other.close();
  await app.tap("Try again");
  await expect(app.control("button", "Log now")).toBeVisible();
});

test("a reload that cut the making of the diary's files short leaves a diary that opens and saves", async ({
  app,
  page,
  backend,
}) => {
  await app.open("/health", { diary: null });
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite", { create: true });
    await pool.getFileHandle("first-of-six", { create: true });
  });
  await page.goto(backend.url);
  await app.tap("I understand and accept");
  await expect(app.control("checkbox", /^Grass/)).toBeVisible();
});

test("a short note that wraps at a large text size stays in view", async ({ app, page }) => {
  await doubleTextSize(page);
  await app.open("/log");
  const note = app.control("textbox", /^Note/);
  const oneLine = await note.evaluate((field) => field.clientHeight);
  await note.fill("Hay barn all afternoon, windy");
  const { shown, whole } = await note.evaluate((field) => ({ shown: field.clientHeight, whole: field.scrollHeight }));
  expect(shown).toBeGreaterThan(oneLine);
  expect(shown).toBe(whole);
});
