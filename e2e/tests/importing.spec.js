import { simulateDiary } from "@allergy-diary/tools/simulation";
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { expect, test } from "../support/fixtures.js";

const diary = simulateDiary({ days: 500, entries: 60, habits: "real" });

async function choose({ app, page }, text) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Choose file")]);
  await chooser.setFiles({ name: "diary.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}

test("the app's own CSV comes back with no question, even at Restore, and only once", async ({ app, page }) => {
  const backup = test.info().outputPath("backup.json");
  writeFileSync(backup, JSON.stringify(diary));
  const command = [..."run -s diary -- export --format csv --language ru".split(" "), backup];
  const csv = execFileSync("npm", command, { cwd: new URL("../..", import.meta.url) });
  await app.open("/restore", { diary: { ...diary, entries: [] } });
  await choose({ app, page }, csv);
  await app.tap("Add to my diary");
  await expect(page.getByText("Entries added: 60.")).toBeVisible();
  await app.tap("Done");

  await app.tap("Settings");
  await app.tap("Import a CSV diary");
  await page.context().setOffline(true);
  await choose({ app, page }, csv);
  await expect(page.getByText("This file has nothing new for your diary.")).toBeVisible();
});
