import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";
import { twoAllergies } from "../support/insight-diaries.js";
import { doubleTextSize, expectAccessible } from "../support/look.js";

const june = (count, entry) =>
  Array.from({ length: count }, (_, n) =>
    sampleEntry(`2026-06-${String(n + 1).padStart(2, "0")}T20:00:00+02:00`, ...entry(n)),
  );

test("a finding states its figures and its grade, and opens the days behind it", async ({ app, page }) => {
  await app.open("/insights", { diary: simulateDiary({ days: 150 }) });
  const grass = app.control(
    "button",
    /^Raised grass pollen, Strong\. On days with raised grass pollen you averaged \d\.\d, otherwise \d\.\d/,
  );
  await expect(grass).toContainText(/With · \d+ days.*Without · \d+ days/);
  await expect(app.control("button", /^Cat, Likely/)).toContainText("Ticks alone make a tag likely at most");
  await expect(app.control("button", /^Heat, Hint/)).toContainText("Hard to tell apart from");
  await expect(page.getByText("Not medical advice").last()).toBeVisible();
  await expectAccessible(page);

  await app.tap(/^Heat, Hint/);
  const sheet = app.control("dialog", "Heat");
  await expect(sheet.getByRole("img", { name: /^Severity on logged days/ })).toBeVisible();
  await expect(sheet).toContainText(/Symptoms that rose most.*Sneezing/);
  await expect(sheet).toContainText(/On the same days.*grass pollen/);
  await expect(sheet).toContainText("Log on days that have this without the other factor");
  await expectAccessible(page);
});

test("a backed finding offers its allergen for the profile", async ({ app, page }) => {
  const profile = sampleProfile({ sensitivities: ["dustMite"] });
  await app.open("/insights", { diary: { ...simulateDiary({ days: 150 }), profile } });
  await app.tap("Add to my profile: Grass");
  await expect(page.getByText("Added to your sensitivities").first()).toBeVisible();
  await page.reload();
  await expect(app.control("button", /^Raised grass pollen/)).toBeVisible();
  await expect(app.control("button", /^Add to my profile/)).toBeHidden();
});

test("says why nothing stands out", async ({ app, page }) => {
  await app.open("/insights", { diary: { entries: june(20, () => [2]) } });
  await expect(app.control("heading", "Nothing stands out yet")).toBeVisible();
  await expect(page.getByText("Every day you logged has the same severity")).toBeVisible();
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
  await expect(app.control("button", /^The usual grass season, Likely/)).toContainText(
    /Your bad days follow the usual grass season.*not on readings/,
  );
  await expect(page.getByText("Days without a pollen forecast follow the typical season.")).toBeVisible();
  await expect(page.getByText("Weather and dust mite could not be checked")).toBeVisible();
  await expect(app.control("button", /^Humid air/)).toBeHidden();
});

test("works offline from tags, and fills in the conditions once online", async ({ app, page, context, backend }) => {
  backend.fail("/conditions");
  backend.setConditions({ precipMm: 8 }, { from: "2026-06-10", to: "2026-06-14" });
  const entries = june(30, (n) => (n % 6 === 0 ? [5, { triggerTags: ["pets"] }] : [n >= 9 && n < 14 ? 0 : 2]));
  await app.open("/insights", { diary: { entries } });
  await expect(app.control("button", /^Pets, /)).toBeVisible();
  await expect(page.getByText("Days without pollen and weather: 30.")).not.toContainText("online");
  await context.setOffline(true);
  await expect(page.getByRole("status").getByText("Offline. Logging still works.")).toBeVisible();
  await expect(page.getByText("Days without pollen and weather: 30.")).toContainText("when you are online");

  backend.recover();
  await context.setOffline(false);
  await expect(app.control("heading", "Lines up with better days")).toBeVisible();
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
  await app.tap(/^Жара/);
  await expect(app.control("dialog", "Жара")).toContainText("Что поможет разобраться");
  expect(await overflowing()).toEqual([]);
});

test("a masked allergy, each sensitivity, the tests and the remedies all have their say", async ({ app, page }) => {
  await app.open("/insights", { diary: twoAllergies() });
  await expect(app.control("button", /tree pollen, Strong/)).toContainText(/Leaves out the days with \w+ grass pollen/);
  await expect(app.control("button", /^Red wine, Hint/)).toContainText("ticked on good days too");
  const main = page.getByRole("main");
  await expect(main).toContainText(/TreeBacked.*GrassBacked.*weedNo sign.*MouldNo data/);
  await expect(main).toContainText(/GymNot clear yetDays answered: \d yes, \d no\. About \d+ more days.*CatBacked/);
  await expect(main).toContainText(/bedroomToo early to say.*Mite-proof beddingHelped.*The same weeks.*not a trial/);
});

test("a threshold is in the person's units", async ({ app }) => {
  const diary = simulateDiary({ days: 150 });
  await app.open("/insights", { diary: { ...diary, profile: { ...diary.profile, units: "us" } } });
  await app.tap(/^Heat, Hint/);
  await expect(app.control("dialog", "Heat")).toContainText(/Counted above 77\s°F/);
});

test("a remedy's dates are checked, and its verdict follows them", async ({ app, page }) => {
  await app.open("/remedies", { diary: { entries: june(30, (n) => [n < 15 ? 4 : 1]) } });
  await app.tap(/^Add a remedy/);
  await page.getByLabel("What did you start?").fill("Daily spray");
  await page.getByLabel("First day").fill("2026-07-02");
  await app.tap("Save");
  await expect(page.getByText("Choose today or an earlier day.")).toBeVisible();
  await page.getByLabel("First day").fill("2026-06-16");
  await app.tap("Save");
  await expect(page.getByRole("main")).toContainText(/Daily sprayHelped.*Before · 15 days4\.0After · 15 days1\.0/);

  await app.tap("Edit remedy: Daily spray");
  await app.tap("It has ended", "switch");
  await page.getByLabel("Last day").fill("2026-06-20");
  await app.tap("Save");
  await expect(page.getByRole("main")).toContainText(/Not clear.*14 logged days with it.*After · 5 days/);
});
