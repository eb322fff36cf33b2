import { expect, test } from "../../support/fixtures.js";

test("check 10: after three 500s the card shows failed and Try again", async ({ app, backend, page }) => {
  const briefRequests = () => backend.requests.filter(({ path }) => path === "/briefs");
  backend.fail("/briefs", { status: 500, times: 3 });
  await app.open("/");

  await expect(page.getByText(/This brief failed/)).toBeVisible({ timeout: 30_000 });
  await expect(app.control("button", "Try again")).toBeVisible();
  await app.travelTo("2026-07-01T12:10:00+02:00");
  await page.reload();
  await expect(page.getByText(/This brief failed/)).toBeVisible();
  expect(briefRequests().map(({ status }) => status)).toEqual([500, 500, 500]);

  await app.tap("Try again");
  await expect(page.getByText("Stand-in morning brief (en).")).toBeVisible();
  expect(briefRequests()).toHaveLength(4);
});
