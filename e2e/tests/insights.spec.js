import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";
import { oneSummer, twoAllergies } from "../support/insight-diaries.js";
import { doubleTextSize, expectAccessible } from "../support/look.js";

const june = (count, entry) =>
  Array.from({ length: count }, (_, n) =>
    sampleEntry(`2026-06-${String(n + 1).padStart(2, "0")}T20:00:00+02:00`, ...entry(n)),
  );

const FOLD = /^(Hints and the rest|What was checked)/;

test("a finding states its figures and its grade, and opens the days behind it", async ({ app, page }) => {
  await app.open("/insights", { diary: simulateDiary({ days: 150 }) });
  await expect(page.getByText("Your worse days line up with raised grass pollen.")).toBeVisible();
  await expect(
    app.control("button", /^Raised grass pollen, Strong\. \+\d\.\d points · \d+ days with, \d+ without/),
  ).toBeVisible();
  await expect(app.control("button", /^Cat, Worth a test/)).toBeVisible();
  await expect(app.control("button", /^Heat, Hint/)).toBeHidden();
  await app.tap(FOLD);
  await expectAccessible(page);

  await app.tap(/^Heat, Hint/);
  const sheet = app.control("dialog", "Heat");
  await expect(sheet.getByRole("img", { name: /^Severity on logged days/ })).toBeVisible();
  await expect(sheet).toContainText(/On hot days you averaged \d\.\d, otherwise \d\.\d.*Hard to tell apart from/);
  await expect(sheet).toContainText(/Symptoms that rose most.*Sneezing/);
  await expect(sheet).toContainText(/On the same days.*grass pollen/);
  await expect(sheet).toContainText("Log on days that have this without the other factor");
  await expectAccessible(page);
});

test("a backed finding offers its allergen for the profile", async ({ app, page }) => {
  const profile = sampleProfile({ sensitivities: ["dustMite"] });
  await app.open("/insights", { diary: { ...simulateDiary({ days: 150 }), profile } });
  await app.tap(/^Raised grass pollen/);
  await app.tap("Add to my profile: Grass");
  await expect(page.getByText("Added to your sensitivities").first()).toBeVisible();
  await page.reload();
  await app.tap(/^Raised grass pollen/);
  await expect(app.control("heading", "The days behind it")).toBeVisible();
  await expect(app.control("button", /^Add to my profile/)).toBeHidden();
});

test("says why nothing stands out", async ({ app, page }) => {
  await app.open("/insights", { diary: { entries: june(20, () => [2]) } });
  await expect(page.getByText("Since 1 Jun you logged 20 days, 0 of them bad, averaging 2.0 of 5.")).toBeVisible();
  await expect(page.getByText("Nothing stands out yet: every day you logged has the same severity")).toBeVisible();
  await expect(page.getByText("Keep logging: 14 days")).toBeHidden();
  await expectAccessible(page);
});

test("with only estimates, pollen is worded as a season and weather is not checked", async ({ app, page, backend }) => {
  backend.setConditions({
    pollen: { grass: 1 },
    source: { pollen: "estimate", weather: "estimate", air: null },
    aqi: null,
  });
  backend.setConditions({ pollen: { grass: 8 }, humidityPct: 90 }, { from: "2026-06-16" });
  await app.open("/insights", { diary: { entries: june(30, (n) => [n < 15 ? 1 : 4]) } });
  await expect(page.getByText("Your bad days follow the usual grass season.")).toBeVisible();
  await expect(page.getByText("From the typical season")).toBeVisible();
  await app.tap(FOLD);
  await expect(page.getByText("Weather and dust mite could not be checked")).toBeVisible();
  await expect(app.control("button", /^Humid air/)).toBeHidden();
  await app.tap(/^The usual grass season, Likely/);
  await expect(page.getByRole("dialog")).toContainText(/In the main part of that season.*not on readings/);
});

test("works offline from tags, and fills in the conditions once online", async ({ app, page, context, backend }) => {
  backend.fail("/conditions");
  backend.setConditions({ precipMm: 8 }, { from: "2026-06-10", to: "2026-06-14" });
  const entries = june(30, (n) => (n % 6 === 0 ? [5, { triggerTags: ["pets"] }] : [n >= 9 && n < 14 ? 0 : 2]));
  await app.open("/insights", { diary: { entries } });
  await expect(app.control("button", /^Pets, /)).toBeVisible();
  await app.tap(FOLD);
  await expect(page.getByText("Days without pollen and weather: 30.")).not.toContainText("online");
  await context.setOffline(true);
  await expect(page.getByRole("status").getByText("Offline. Logging still works.")).toBeVisible();
  await expect(page.getByText("Days without pollen and weather: 30.")).toContainText("when you are online");

  backend.recover();
  await context.setOffline(false);
  await expect(app.control("button", /^Rain, .*Better days/)).toBeVisible();
  await expect(page.getByText("Days without pollen and weather")).toBeHidden();
});

test("the 14th day unlocks without a save", async ({ app, page }) => {
  await app.open("/insights", { diary: { entries: june(10, (n) => [n % 3]) }, now: "2026-06-14T23:00:00+02:00" });
  await expect(page.getByText("1 more day")).toBeVisible();
  await expect(app.control("progressbar", "Progress towards your insights")).toHaveAttribute("aria-valuenow", "96");
  await expectAccessible(page);
  await app.travelTo("2026-06-15T00:02:00+02:00");
  await expect(app.control("heading", "Your outlook")).toBeVisible();
});

test("nothing runs off a small screen in Russian with large text", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await doubleTextSize(page);
  const profile = sampleProfile({ language: "ru", sensitivities: [] });
  await app.open("/insights", { diary: { ...simulateDiary({ days: 150 }), profile } });
  const overflowing = () =>
    page.$$eval("[dir=auto]", (texts) =>
      texts.filter((text) => text.getBoundingClientRect().right > 360).map((text) => text.textContent),
    );
  await app.tap(/^Намёки и прочее/);
  await app.tap(/^Жара/);
  await expect(app.control("dialog", "Жара")).toContainText("Что поможет разобраться");
  expect(await overflowing()).toEqual([]);
});

test("each allergen, tag and treatment appears once, with one verdict", async ({ app, page }) => {
  await app.open("/insights", { diary: twoAllergies() });
  await app.tap(FOLD);
  for (const row of [
    /tree pollen, Strong/,
    /grass pollen, Strong/,
    /^Cat, Strong.*\d+ yes, \d+ no/,
    /^Gym, Not clear yet\. Being tested/,
    /^Red wine, Worth a test/,
    /weed, No sign/,
    /^Mould, No data/,
    /bedroom, Too early to say/,
    /^Mite-proof bedding, Helped\. Same dates/,
  ])
    await expect(app.control("button", row)).toHaveCount(1);
  await expect(app.control("button", /^(Tree|Grass|Cat),/)).toHaveCount(1);

  await app.tap(/tree pollen, Strong/);
  await expect(page.getByRole("dialog")).toContainText(/Leaves out the days with \w+ grass pollen/);
  await app.tap("Close");
  await app.tap(/^Mite-proof bedding/);
  await expect(page.getByRole("dialog")).toContainText(/Season against season.*Before.*With it.*not a trial/);
});

test("a summer with a finding, two hints and a treatment fits a screen and a half, with one disclaimer", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const { diary, now } = oneSummer();
  await app.open("/insights", { diary, now });
  for (const row of [/grass pollen, Strong/, /^Hints and the rest \([2-9]/, /^Nasal spray, /])
    await expect(app.control("button", row)).toBeVisible();
  await expect(page.getByRole("main").last()).toContainText(/Weekly brief\d/i);
  const disclaimer = page.getByRole("main").last().getByText("Not medical advice");
  await expect(disclaimer).toHaveCount(1);
  const { y, height } = await disclaimer.boundingBox();
  expect(y + height).toBeLessThanOrEqual(1.5 * 844);
});

test("a threshold is in the person's units", async ({ app }) => {
  const diary = simulateDiary({ days: 150 });
  await app.open("/insights", { diary: { ...diary, profile: { ...diary.profile, units: "us" } } });
  await app.tap(FOLD);
  await app.tap(/^Heat, Hint/);
  await expect(app.control("dialog", "Heat")).toContainText(/Counted above 77\s°F/);
});
