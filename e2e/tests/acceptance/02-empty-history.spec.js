import { expect, test } from "../../support/fixtures.js";

test("check 2: an empty History offers a Log button", async ({ app }) => {
  await app.open();
  await app.tap("History");
  await expect(app.control("heading", "No entries yet")).toBeVisible();
  await app.tap("Log");
  await expect(app.control("dialog", "Log entry")).toBeVisible();
});
