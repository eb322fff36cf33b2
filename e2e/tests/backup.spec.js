import { readBackup } from "@allergy-diary/domain/backup";
import { storeDatabase } from "@allergy-diary/tools/browser";
import { sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { readFile } from "node:fs/promises";
import { expect, test } from "../support/fixtures.js";
import { expectAccessible } from "../support/look.js";

const PASSPHRASE = "birch pollen meadow";
const diary = simulateDiary({ days: 500, entries: 60, habits: "real" });

async function download({ app, page }, answer = "Yes, it is saved") {
  const [file] = await Promise.all([page.waitForEvent("download"), app.tap("Save backup file")]);
  await app.tap(answer);
  return readFile(await file.path());
}

async function choose({ app, page }, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap(/^Choose (another )?file$/)]);
  await chooser.setFiles({ name: "backup.json", mimeType: "application/octet-stream", buffer: Buffer.from(buffer) });
}

async function unlock({ app, page }) {
  await page.getByLabel("Passphrase").fill(PASSPHRASE);
  await app.tap("Unlock");
  await expect(page.getByText("In this backup")).toBeVisible();
  await expectAccessible(page);
}

test("back up, delete all, restore, and restore again: the same diary", async ({ app, page }) => {
  await app.open("/settings", { diary });
  await app.tap("Back up, No backup yet");
  await page.getByLabel("Passphrase", { exact: true }).fill(PASSPHRASE);
  await page.getByLabel("Repeat the passphrase").fill(PASSPHRASE);
  await expectAccessible(page);
  const locked = await download({ app, page });
  expect(Object.keys(JSON.parse(locked))).toEqual(["format", "version", "locked"]);

  await app.tap("Delete all data");
  await app.tap("Delete everything");
  await expect(app.control("button", "I understand and accept")).toBeVisible();
  await app.tap("Restore a backup");
  await choose({ app, page }, locked);
  await unlock({ app, page });
  await app.tap("Restore");
  await expect(page.getByText("Entries added: 60.")).toBeVisible();
  await app.tap("Done");

  await app.tap("Settings");
  await app.tap("Restore a backup");
  await choose({ app, page }, locked);
  await unlock({ app, page });
  await expect(page.getByText("This file has nothing new for your diary.")).toBeVisible();
  await app.tap("Done");

  await app.tap("Settings");
  await app.tap("Back up, Last backup: Today");
  await app.tap(/^Lock with a passphrase/, "switch");
  const { profile, entries } = readBackup(await download({ app, page }));
  expect({ profile, entries }).toEqual({ profile: diary.profile, entries: diary.entries });
});

test("Delete all offers to back up first, and a download counts only once the person has seen it", async ({
  app,
  page,
}) => {
  await app.open("/settings");
  await app.tap("Delete all data");
  await expectAccessible(page);
  await app.tap("Back up first");
  await app.tap(/^Lock with a passphrase/, "switch");
  await download({ app, page }, "No, not saved");
  await expect(page.getByRole("alert")).toHaveText("No backup was made, because the file was not saved.");
  await expect(page.getByText("No backup yet").filter({ visible: true })).toBeVisible();
  await download({ app, page });
  await expect(app.control("button", "Back up, Last backup: Today")).toBeVisible();
});

test("Home reminds of a file after 30 entries, until it is dismissed", async ({ app, page }) => {
  await app.open("/", { diary: simulateDiary({ days: 10, entries: 30 }) });
  await expect(page.getByText("30 entries are not in a backup yet.")).toBeVisible();
  await app.tap("Dismiss the backup reminder");
  await expect(page.getByText(/not in a backup yet/)).toHaveCount(0);
});

test("a restored profile brings its language, after a cut-off file changed nothing", async ({ app, page }) => {
  const text = JSON.stringify({ ...diary, profile: sampleProfile({ language: "de" }) });
  await app.open("/", { diary: null });
  await app.tap("Restore a backup");
  await choose({ app, page }, text.slice(0, -20));
  await expect(page.getByRole("alert")).toContainText("cut off");
  await choose({ app, page }, text);
  await app.tap("Restore");
  await app.tap("Fertig");
  await expect(app.control("button", "Einstellungen")).toBeVisible();
});

test("a restore during onboarding can be undone, which leads back there", async ({ app, page }) => {
  await app.open("/", { diary: null });
  await app.tap("Restore a backup");
  await choose({ app, page }, JSON.stringify(diary));
  for (const button of ["Restore", "Undo"]) await app.tap(button);
  await expect(page.getByText("Your diary is as it was.")).toBeVisible();
  await app.tap("Done");
  await expect(app.control("button", "I understand and accept")).toBeVisible();
});

test("a damaged database can be replaced by a backup, once trying again has not helped", async ({
  app,
  page,
  backend,
}) => {
  await app.open("/health");
  await storeDatabase(page, backend.url, Buffer.from("not a database".repeat(1000)));
  await page.goto(backend.url);
  for (const button of ["Try again", "Try again", "Restore a backup"]) await app.tap(button);
  await choose({ app, page }, JSON.stringify(diary));
  await app.tap("Restore");
  await expect(page.getByText("Entries added: 60.")).toBeVisible();
  await app.tap("Done");
  await expect(app.control("button", "Log now")).toBeVisible();
});
