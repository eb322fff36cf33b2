import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";
import { expectAccessible } from "../support/look.js";

const sentBriefs = (backend) => backend.requests.filter(({ path }) => path === "/briefs");
const EARLY = "2026-07-01T06:50:00+02:00";

/** Headless Chromium shows no notifications, so they are recorded. */
async function recordNotices(page) {
  await page.addInitScript(() => {
    window.notices = [];
    window.Notification = class {
      static permission = "granted";
      constructor(title, { body }) {
        window.notices.push([title, body]);
      }
    };
  });
}

test("the brief comes at the brief time, with its writer and the disclaimer", async ({ app, backend, page }) => {
  backend.setBrief("Grass pollen is moderate today.", "model");
  await app.open("/", { now: EARLY });
  await expect(page.getByText(/Today’s brief comes at 0?7:00/)).toBeVisible();
  expect(sentBriefs(backend)).toEqual([]);

  await app.travelTo("2026-07-01T07:00:05+02:00");
  await expect(page.getByText("Grass pollen is moderate today.")).toBeVisible();
  await expect(page.getByText("Written by AI")).toBeVisible();
  await expect(page.getByText(/Not medical advice. AI results may contain errors/)).toBeVisible();
  await expectAccessible(page);
});

test("a brief waits for the connection", async ({ app, backend, context, page }) => {
  await app.open("/", { now: EARLY });
  await expect(page.getByText(/Today’s brief comes/)).toBeVisible();
  await context.setOffline(true);
  await app.travelTo("2026-07-01T07:30:00+02:00");
  await expect(page.getByText(/^Pending\./)).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText("Stand-in morning brief (en).")).toBeVisible();
  expect(sentBriefs(backend)).toHaveLength(1);
});

test("the page notifies at a changed brief time, once", async ({ app, page }) => {
  await recordNotices(page);
  await app.open("/settings", { now: EARLY });
  await expect(page.getByText(/only while this page is open/)).toBeVisible();
  await page.getByLabel("Brief time").fill("08:15");
  await app.tap(/^Insights ready/, "switch");
  await expect(app.control("switch", /^Insights ready/)).not.toBeChecked();
  await expectAccessible(page);

  await app.travelTo("2026-07-01T08:14:00+02:00");
  expect(await page.evaluate(() => window.notices)).toEqual([]);
  await app.travelTo("2026-07-01T08:15:30+02:00");
  await app.travelTo("2026-07-01T09:00:00+02:00");
  expect(await page.evaluate(() => window.notices)).toEqual([["Your morning brief", "See how today looks."]]);
});

test("the page reminds in the evening, but not on a day that is logged", async ({ app, page }) => {
  await recordNotices(page);
  await app.open("/", { diary: { profile: sampleProfile({ notifyBrief: false, notifyReminder: true }) } });
  await app.tap(/^Log severity 1/);
  await page.getByText("Stand-in morning brief (en).").waitFor();
  await app.travelTo("2026-07-01T20:05:00+02:00");
  await app.travelTo("2026-07-02T19:00:00+02:00");
  expect(await page.evaluate(() => window.notices)).toEqual([]);
  await app.travelTo("2026-07-02T20:05:00+02:00");
  await expect
    .poll(() => page.evaluate(() => window.notices))
    .toEqual([["How was today?", expect.stringMatching(/^Thu,? 2 Jul · One tap is enough\.$/)]]);
});

test.describe("on a phone in the United States", () => {
  test.use({ locale: "en-US" });

  test("a brief is asked for in its units", async ({ app, backend }) => {
    await app.open();
    await expect.poll(() => sentBriefs(backend)).toMatchObject([{ status: 200, body: { units: "us" } }]);
  });
});

test.describe("in Madrid, after a morning at home", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 40.4, longitude: -3.7 } });

  test("the outlook is that of the place on the card, and last week's cold stays on the phone", async ({
    app,
    backend,
    page,
  }) => {
    backend.setConditions({ pollen: { grass: 0 } }, { from: "2026-07-01", lat: 49.6, lon: 6.1 });
    backend.setConditions({ pollen: { grass: 10 } }, { lat: 40.4, lon: -3.7 });
    const diary = simulateDiary({ days: 150 });
    diary.conditions.at(-1).pollen.grass = 0;
    diary.entries.push(
      sampleEntry("2026-06-23T07:00:00+02:00", 5, { ill: true }),
      sampleEntry("2026-07-01T07:00:00+02:00", 2, { lat: 49.6, lon: 6.1 }),
    );
    // The diary's own conditions stand, since the stand-in's past would be the same on every day.
    await page.route(/conditions\?.*start=/, (route) => route.abort());
    await app.open("/", { diary });
    const last = (kind) => sentBriefs(backend).findLast(({ body }) => body.kind === kind)?.body;
    await expect.poll(() => last("morning")?.days.find(({ offset }) => offset === 0).conditions.pollen.grass).toBe(10);
    // At home it would be the 2 that is logged.
    expect(last("morning").outlook).toBeGreaterThan(2.5);

    await app.tap("Insights");
    await expect(page.getByText("1 day with a cold or flu is left out.")).toBeVisible();
    expect(last("weekly").days.find(({ offset }) => offset === -6)).toMatchObject({ severity: null, tags: [] });
  });
});

test.describe("what a brief lets out", () => {
  const MARKER = "Zebrafinch";

  /** Opens Insights on a diary with the marker in every free text and id, and gives the two requests. */
  async function requestsFor({ app, backend, page }, diaryInBriefs) {
    const { tags, entries, conditions } = simulateDiary({ days: 90 });
    const diary = {
      profile: sampleProfile({ id: MARKER, homeName: MARKER, diaryInBriefs }),
      tags: tags.map((tag) => ({ ...tag, id: MARKER + tag.id, label: `${MARKER} ${tag.label}` })),
      entries: entries.map((entry) => ({
        ...entry,
        id: MARKER + entry.id,
        note: MARKER,
        lat: 49.6,
        lon: 6.1,
        triggerTags: entry.triggerTags.map((id) => MARKER + id),
      })),
      conditions,
    };
    await app.open("/insights", { diary });
    await expect(page.getByText(/^Worse with/).last()).toBeVisible();
    await expect.poll(() => sentBriefs(backend).map(({ status }) => status)).toEqual([200, 200]);

    expect(JSON.stringify(backend.requests)).not.toContain(MARKER);
    const bodies = sentBriefs(backend)
      .map(({ body }) => body)
      .sort((a, b) => a.kind.localeCompare(b.kind));
    expect(JSON.stringify(bodies)).not.toMatch(/"(lat|lon|id|date|note|symptoms|medication)"|2026|\d\d:\d\d/);
    return bodies;
  }

  test.beforeEach(({ backend }) => backend.setBrief("Worse with “own:1”."));

  test("with the diary in: figures and placeholders, filled in on the phone", async ({ app, backend, page }) => {
    const [morning, weekly] = await requestsFor({ app, backend, page }, true);
    expect(morning.outlook).toEqual(expect.any(Number));
    expect(weekly.days.filter(({ severity }) => severity !== null).length).toBeGreaterThan(7);
    expect(weekly.days.flatMap(({ tags }) => tags)).toContain("own:1");
    await expect(page.getByText(`Worse with “${MARKER}`).last()).toBeVisible();
    await expect(page.getByText(/22.*–.*28/)).toBeVisible();
  });

  test("with the diary out: conditions and sensitivities alone", async ({ app, backend, page }) => {
    for (const body of await requestsFor({ app, backend, page }, false)) {
      expect(Object.keys(body).sort()).toEqual(["days", "kind", "language", "sensitivities", "units"]);
      for (const day of body.days) {
        expect(day).toMatchObject({ severity: null, tags: [] });
        expect(day.conditions === null).toBe(body.kind === "morning" && day.offset < 0);
      }
    }
  });
});
