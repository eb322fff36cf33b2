import { sampleEntry } from "@allergy-diary/tools/simulation";
import { expect, test } from "../../support/fixtures.js";

const MARKER = "zebrafinch";

/** Everything that the browser stores for the app: local storage and the database's files. */
const storedText = (page) =>
  page.evaluate(async () => {
    const texts = Object.values(localStorage);
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    for await (const handle of folder.values()) texts.push(await (await handle.getFile()).text());
    return texts.join("\n");
  });

test("check 12: Delete all returns to onboarding with no records", async ({ app, page, backend }) => {
  await app.open("/", { diary: { entries: [sampleEntry("2026-06-30T08:00:00+02:00", 4, { note: MARKER })] } });
  await app.tap("Settings");
  await app.tap("Delete all data");
  expect(await storedText(page)).toContain(MARKER);
  await app.tap("Delete everything");
  await expect(app.control("button", "I understand and accept")).toBeVisible();

  await app.tap("I understand and accept");
  for (const answer of ["I’m not sure yet", "Not now", "Continue", "Not now"]) await app.tap(answer);
  await app.tap("History");
  await expect(page.getByText("No entries yet")).toBeVisible();

  await page.goto(`${backend.url}/health`);
  expect(await storedText(page)).not.toMatch(new RegExp(`${MARKER}|Luxembourg|49\\.6`));
});
