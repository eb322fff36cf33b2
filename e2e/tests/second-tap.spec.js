import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { fileURLToPath } from "node:url";
import { expect, test } from "../support/fixtures.js";
import { tapTwice } from "../support/tap-twice.js";

// A second tap can land while a sheet still slides.
test.use({ reducedMotion: "no-preference" });

const entries = [sampleEntry("2026-06-30T09:00:00+02:00", 2)];

for (const gap of [150, 800]) {
  test.describe(`a second tap after ${gap} ms`, () => {
    test("skips no step of onboarding, and logs nothing at its end", async ({ app, page }) => {
      await app.open("/", { diary: null });
      const steps = ["I understand and accept", "I’m not sure yet", "Not now", "Continue"];
      for (const [index, name] of steps.entries()) {
        await tapTwice(page, app.control("button", name), gap);
        await expect(page.getByText(`Step ${index + 2} of 5`)).toBeVisible();
      }
      await tapTwice(page, app.control("button", "Not now"), gap);
      await expect(page.getByText("Nothing logged today")).toBeVisible();
    });

    test("on Log now leaves the form open, and on Save logs nothing more", async ({ app, page }) => {
      await app.open();
      await tapTwice(page, app.control("button", "Log now"), gap);
      if (gap < 350) await expect(page.getByRole("textbox")).not.toBeFocused();
      await app.tap(/Severity 1/, "radio");
      await tapTwice(page, app.control("button", "Save"), gap);
      await app.tap("History");
      await expect(app.control("button", /, Severity \d/)).toHaveText([/Slight/]);
    });

    test("on a History row leaves its entry open and as it was", async ({ app, page }) => {
      await app.open("/history", { diary: { entries } });
      await tapTwice(page, app.control("button", /Yesterday, Severity 2/), gap);
      await expect(app.control("radio", /Severity 2/)).toBeChecked();
      // A later tap is meant for the form, where it stores nothing before Save.
      if (gap < 350) await expect(page.getByRole("dialog").getByRole("checkbox", { checked: true })).toHaveCount(0);
      await page.goBack();
      await expect(app.control("button", "Yesterday, Severity 2, Mild, 09:00")).toBeVisible();
    });

    test("on a restore's Done logs nothing", async ({ app, page }) => {
      await app.open("/restore", { diary: null });
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Choose file")]);
      await chooser.setFiles(
        fileURLToPath(new URL("../../packages/data/test/fixtures/backup-v1.json", import.meta.url)),
      );
      await app.tap("Restore");
      await tapTwice(page, app.control("button", "Done"), gap);
      await expect(app.control("button", "Log now")).toBeVisible();
      await expect(app.control("button", "Add details")).toHaveCount(0);
    });

    test("on Delete everything does not accept the disclaimer", async ({ app, page }) => {
      await app.open("/delete-all");
      await expect(app.control("button", "Delete everything")).toBeEnabled();
      await tapTwice(page, app.control("button", "Delete everything"), gap);
      await expect(page.getByText("Step 1 of 5")).toBeVisible();
    });
  });
}

test("a tap elsewhere, and each tap on a symptom, counts at once", async ({ app, page }) => {
  await app.open("/log");
  await tapTwice(page, app.control("checkbox", /Cough/), 100);
  await expect(app.control("checkbox", /Cough, 2 of 3/)).toBeChecked();

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  await app.tap("Save");
  await app.tap(/Severity 3/, "radio");
  await expect(app.control("radio", /Severity 3/)).toBeChecked();
});

test.describe("a deliberate tap on the same spot after 400 ms", () => {
  test("goes back twice", async ({ app, page }) => {
    await app.open();
    for (const name of ["Settings", "Trigger tags"]) await app.tap(name);
    await tapTwice(page, app.control("button", "Back"), 400, app.control("heading", "Settings"));
    await expect(app.control("button", "Log now")).toBeVisible();
  });

  test("answers the second question", async ({ app, page }) => {
    const tests = { tagTest: { tagId: "pets", since: "2026-06-01" } };
    const profile = sampleProfile({
      ...tests,
      pastTagTests: [{ tagId: "dust", since: "2026-06-01", until: "2026-07-01" }],
    });
    await app.open("/", { diary: { profile } });
    await app.tap(/Log severity 3/);
    await tapTwice(page, app.control("button", "Yes"), 400, app.control("group", "“Dust” today?"));
    await expect(page.getByText("“Dust” today? Yes")).toBeVisible();
  });

  test("ticks the medicine that More has brought there", async ({ app, page }) => {
    const medicines = Array.from({ length: 40 }, (_, n) => ({
      id: `m${n}`,
      name: `Medicine number ${n}`,
      kind: "other",
    }));
    await app.open("/log", { diary: { medicines } });
    await tapTwice(page, app.control("button", "More medicines"), 400, app.control("button", "Done"));
    await expect(app.control("checkbox", /^Medicine/).and(page.locator("[aria-checked=true]"))).toHaveCount(1);
  });
});
