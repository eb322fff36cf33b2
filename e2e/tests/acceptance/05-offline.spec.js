import { expect, test } from "../../support/fixtures.js";

test("check 5: offline, an entry is stored and Home marks its data stale", async ({ app, page, context }) => {
  await app.open();
  await expect(page.getByText(/Last updated 12:0/)).toBeVisible();
  await expect(page.getByText("Stale")).toHaveCount(0);

  await context.setOffline(true);
  await app.tap("Log now");
  await app.tap(/Severity 3/, "radio");
  await app.tap("Save");
  await expect(page.getByText("You logged 3 today")).toBeVisible();
  await expect(page.getByText("Stale")).toBeVisible();
  await expect(app.control("group", /^Your risk today, 5.0 out of 10/)).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText("You logged 3 today")).toBeVisible();
});
