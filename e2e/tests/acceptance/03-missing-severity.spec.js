import { expect, test } from "../../support/fixtures.js";

test("check 3: saving without a severity is blocked with a message", async ({ app, page }) => {
  await app.open();
  await app.tap("Log now");
  await app.tap("Save");
  await expect(page.getByRole("alert")).toHaveText("Choose a severity to save");
  await app.tap("Close");
  await expect(page.getByText("Nothing logged today")).toBeVisible();
});
