import { expect, test } from "../support/fixtures.js";
import { onboard } from "../support/onboard.js";
import { texts } from "../support/texts.js";

test("a person onboards, logs offline, reloads and finds the entry in History", async ({ app, page, context }) => {
  await app.open("/", { diary: null });
  await onboard(app);
  await context.setOffline(true);
  await expect(page.getByText("Offline. Logging still works.")).toBeVisible();
  await app.tap(/Log severity 3/);
  await expect(page.getByText("You logged 3 today")).toBeVisible();
  await context.setOffline(false);
  await page.reload();
  await app.tap("History");
  await expect(app.control("button", /Today, Severity 3/)).toBeVisible();
});

test("no link gets past the disclaimer", async ({ app }) => {
  await app.open("/log", { diary: null });
  await expect(app.control("button", "I understand and accept")).toBeVisible();
});

test("a second tab is told that the diary is open, and takes over once the first closes", async ({
  app,
  page,
  context,
  backend,
}) => {
  await app.open();
  await app.control("button", "Log now").waitFor();
  const second = await context.newPage();
  await second.goto(backend.url);
  await expect(second.getByText("Already open in another tab")).toBeVisible();
  await page.goto("about:blank");
  await second.getByRole("button", { name: "Try again" }).click();
  await expect(second.getByRole("button", { name: "Log now" })).toBeVisible();
});

test.describe("on a Brazilian device", () => {
  test.use({ locale: "pt-BR" });

  test("the first screen is in Portuguese, and can be switched there", async ({ app }) => {
    await app.open("/", { diary: null });
    await expect(app.control("button", "Entendo e aceito")).toBeVisible();
    await app.tap("Русский", "radio");
    await expect(app.control("button", "Понимаю и принимаю")).toBeVisible();
  });
});

test("a restart during onboarding keeps the language, the step and the answers", async ({ app, page }) => {
  await app.open("/", { diary: null });
  await app.tap("Deutsch", "radio");
  await app.tap(texts("de")["onboarding.welcome.accept"]);
  await app.tap(/^Gr/, "checkbox");
  await app.tap("Weiter");
  await expect(page.getByText("Schritt 3 von 5")).toBeVisible();
  await page.waitForTimeout(500);
  await page.reload();
  await expect(page.getByText("Schritt 3 von 5")).toBeVisible();
  await app.tap("Zurück");
  await expect(app.control("checkbox", /^Gr/)).toBeChecked();
});
