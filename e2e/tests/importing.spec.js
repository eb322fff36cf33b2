import { renderReport, reportOf } from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";

const diary = simulateDiary({ days: 500, entries: 60, habits: "real" });

async function choose({ app, page }, text) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Choose file")]);
  await chooser.setFiles({ name: "diary.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}

test("the app's own CSV comes back offline with no question, even at Restore, and only once", async ({ app, page }) => {
  const report = reportOf(diary, { days: "all", today: diary.exportedAt.slice(0, 10) }, true);
  const csv = renderReport(report, "csv", reportWording("ru"), true);
  await app.open("/restore", { diary: { ...diary, entries: [] } });
  await choose({ app, page }, csv);
  await expect(app.control("button", "Add to my diary")).toBeVisible();
  await page.context().setOffline(true);
  await app.tap("Add to my diary");
  await expect(page.getByText("Entries added: 60.")).toBeVisible();
  await app.tap("Done");

  await app.tap("Settings");
  await app.tap("Import a CSV diary");
  await choose({ app, page }, csv);
  await expect(page.getByText("This file has nothing new for your diary.")).toBeVisible();
});
