import { storeDiary, WEB_ROOT } from "@allergy-diary/tools/browser";
import { sampleProfile } from "@allergy-diary/tools/simulation";
import { startStandIn } from "@allergy-diary/tools/stand-in";
import { test as base, expect } from "@playwright/test";

export { expect };

/** When a test starts, unless it says otherwise: a Wednesday, and the `today` of simulated diaries. */
export const NOW = "2026-07-01T12:00:00+02:00";

export const test = base.extend({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const standIn = await startStandIn({ webRoot: WEB_ROOT });
      await use(standIn);
      await standIn.close();
    },
    { scope: "worker" },
  ],

  backend({ standIn }, use) {
    standIn.reset();
    return use(standIn);
  },

  async app({ page, backend }, use) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await use({
      /** Opens the app. `diary` is what it has stored already: a profile by default, and null for a fresh install. */
      async open(path = "/", { diary = {}, now = NOW } = {}) {
        backend.setNow(now);
        await page.clock.install({ time: new Date(now) });
        if (diary) await storeDiary(page, backend.url, { profile: sampleProfile(), ...diary });
        await page.goto(backend.url + path);
      },
      /** Moves the app's clock and the backend's forward, firing the timers that fall due. */
      async travelTo(moment) {
        backend.setNow(moment);
        await page.clock.fastForward(new Date(moment) - (await page.evaluate(() => Date.now())));
      },
      control: (role, name) => page.getByRole(role, { name, exact: typeof name === "string" }),
      tap: (name, role = "button") => page.getByRole(role, { name, exact: typeof name === "string" }).click(),
    });
    expect(errors, "uncaught errors in the page").toEqual([]);
  },
});
