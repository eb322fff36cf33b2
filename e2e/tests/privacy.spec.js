import { simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";
import { expectAccessible } from "../support/look.js";

const briefsOf = (backend) => backend.requests.filter(({ path }) => path === "/briefs");
const briefsSwitch = (app) => app.control("switch", /^Use my diary in briefs/);

test("the Privacy screen shows a request exactly as the backend got it", async ({ app, page, backend }) => {
  await app.open("/privacy");
  await expect(page.getByText("Not encrypted in a browser")).toBeVisible();
  await expect(app.control("switch", /^App lock/)).toBeHidden();
  await app.tap(/^Brief, Today/);
  await expect.poll(() => briefsOf(backend)).toHaveLength(1);
  await expect(page.getByText(`POST ${backend.url}/briefs`, { exact: true })).toBeVisible();
  await expect(page.getByText(JSON.stringify(briefsOf(backend)[0].body), { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test("the request list marks what never left and what got no answer, and says how many it keeps", async ({
  app,
  page,
  context,
  backend,
}) => {
  await app.open("/places");
  const search = app.control("textbox", "Search for a town");
  backend.fail("/places/search", { reply: "drop" });
  await Promise.all([page.waitForEvent("requestfailed"), search.fill("Paris")]);
  await context.setOffline(true);
  await Promise.all([
    page.waitForEvent("requestfailed", (request) => request.url().includes("Lisbon")),
    search.fill("Lisbon"),
  ]);
  for (const name of ["Back", "Settings", /^Privacy/]) await app.tap(name);
  await expect(app.control("button", /^Place search, .*Never left/)).toHaveCount(1);
  await expect(app.control("button", /^Place search, .*No answer/)).toHaveCount(1);
  await expect(app.control("button", /^Conditions, Today, [\d:]+$/).first()).toBeVisible();
  await expect(page.getByText(/^The last 20 are kept/)).toBeVisible();
});

test("one switch keeps the diary out of briefs", async ({ app, backend }) => {
  await app.open("/privacy", { diary: simulateDiary({ days: 60 }), now: "2026-07-01T08:00:00+02:00" });
  await expect.poll(() => briefsOf(backend)).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(JSON.stringify(briefsOf(backend))).toMatch(/"severity":\d/);
  await briefsSwitch(app).click();
  await expect(briefsSwitch(app)).not.toBeChecked();

  await app.travelTo("2026-07-06T08:00:00+02:00");
  await expect.poll(() => briefsOf(backend).length).toBeGreaterThan(2);
  for (const { body } of briefsOf(backend).slice(2))
    expect(JSON.stringify(body)).not.toMatch(/"(severity|outlook)":\d|"tags":\["|"factor"/);
});

test("onboarding says what briefs send and that a new phone needs a backup, and its switch is kept", async ({
  app,
  page,
  backend,
}) => {
  await app.open("/", { diary: null });
  for (const answer of ["I understand and accept", "I’m not sure yet", "Not now"]) await app.tap(answer);
  for (const words of ["anonymised daily figures", "A new phone needs a backup", "Not encrypted in a browser"])
    await expect(page.getByText(words)).toBeVisible();
  await briefsSwitch(app).click();
  for (const answer of ["Continue", "Not now", "Settings", /^Privacy/]) await app.tap(answer);
  await expect(briefsSwitch(app)).not.toBeChecked();
  await expect(page.getByText("Nothing has been sent yet.")).toBeVisible();
  expect(backend.requests).toEqual([]);
});
