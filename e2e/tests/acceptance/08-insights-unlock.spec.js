import { sampleEntry } from "@allergy-diary/tools/simulation";
import { expect, test } from "../../support/fixtures.js";

test("check 8: the tenth entry unlocks Insights and sends the notification", async ({ app, page }) => {
  // Headless Chromium shows no notifications, so they are recorded.
  await page.addInitScript(() => {
    window.notified = [];
    window.Notification = class {
      static permission = "granted";
      constructor(title) {
        window.notified.push(title);
      }
    };
  });
  const notified = () => page.evaluate(() => window.notified);
  const entries = [11, 13, 15, 18, 20, 23, 25, 28, 30].map((day) =>
    sampleEntry(`2026-06-${day}T20:00:00+02:00`, day % 4),
  );
  await app.open("/insights", { diary: { entries } });
  await expect(page.getByText("Keep logging: 14 days and 10 entries needed")).toBeVisible();
  await expect(page.getByText("1 more entry")).toBeVisible();
  expect(await notified()).toEqual([]);

  await app.tap("Log now");
  await page
    .getByRole("dialog")
    .getByRole("radio", { name: /Severity 3/ })
    .click();
  await app.tap("Save");

  await expect(app.control("heading", "Your outlook")).toBeVisible();
  await expect(page.getByText("Keep logging: 14 days")).toBeHidden();
  await expect.poll(notified).toEqual(["Your insights are ready"]);
});
