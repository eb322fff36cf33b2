import { PHONE_SCREEN } from "@allergy-diary/tools/browser";
import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { chromiumPath } from "../scripts/chromium.mjs";

export default defineConfig({
  testDir: "tests",
  fullyParallel: true,
  // Tests spend much of their time waiting, so the default of half the cores leaves a small machine idle.
  workers: Math.max(2, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...PHONE_SCREEN,
    locale: "en-GB",
    timezoneId: "Europe/Luxembourg",
    // Under the tests' clock, Playwright can take a sliding sheet for one at rest, and click where a control just was.
    reducedMotion: "reduce",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    // A page lives for seconds, too short for the costliest compilers to pay.
    launchOptions: { executablePath: chromiumPath, args: ["--js-flags=--no-turbofan --liftoff-only"] },
  },
});
