import { LANGUAGES } from "@allergy-diary/domain";
import { readdirSync } from "node:fs";
import { expect, test } from "../support/fixtures.js";
import { findLayoutFaults } from "../support/layout-faults.js";
import { doubleTextSize, expectAccessible } from "../support/look.js";
import { texts, untranslated } from "../support/texts.js";

const [LARGE, SMALL] = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

/**
 * Each file in ../tours names its tours. A tour has a stored diary, optionally the moment `now`, and its stops. A stop
 * is a path, then the steps to take there: a button's text key or pattern, or a function of the test's fixtures.
 */
const folder = new URL("../tours/", import.meta.url);
const files = await Promise.all(readdirSync(folder).map((file) => import(new URL(file, folder).href)));
const TOURS = files.flatMap(({ tours }) => Object.entries(tours));

async function inspect(page, name, { language, textSize }) {
  await expect(page.getByRole("heading", { level: 1 }).last()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: texts(language)["common.loading"] })).toHaveCount(0);
  for (const size of textSize === 100 ? [LARGE, SMALL] : [SMALL]) {
    await page.setViewportSize(size);
    const faults = () => page.evaluate(findLayoutFaults, { wordsMayBreak: textSize > 100 });
    await expect
      .configure({ soft: true })
      .poll(faults, { message: `${name} at ${size.width}`, timeout: 3000 })
      .toEqual([]);
    if (!process.env.SCREENSHOTS) continue;
    await page.waitForTimeout(500);
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${language}-${size.width}-${textSize}/${name}.png` });
  }
  if (textSize > 100) return;
  if (language !== "en") return expect.soft(await untranslated(page, language), name).toEqual([]);
  // axe judges only the text that is in view, so the whole screen is brought into it.
  await page.setViewportSize({ ...SMALL, height: 2600 });
  await expectAccessible(page);
}

// With SCREENSHOTS=folder, each stop is also saved as a picture.
for (const language of LANGUAGES) {
  for (const textSize of [100, 200]) {
    test.describe(`${language} at ${textSize}%`, () => {
      test.use({ locale: language === "en" ? "en-GB" : language });

      for (const [tour, { diary, now, stops }] of TOURS) {
        test(`${tour} screens are whole, translated and accessible`, async ({ app, page, backend }) => {
          test.slow();
          if (textSize > 100) await doubleTextSize(page);
          await app.open("/health", { diary: diary(language), now });
          for (const [stop, [path, ...steps]] of Object.entries(stops)) {
            await page.setViewportSize(textSize === 100 ? LARGE : SMALL);
            if (path) await page.goto(backend.url + path);
            for (const step of steps) {
              if (typeof step === "function") await step({ app, page, backend, language, words: texts(language) });
              else
                await app
                  .control("button", texts(language)[step] ?? step)
                  .first()
                  .click();
            }
            await inspect(page, `${tour}-${stop}`, { language, textSize });
          }
        });
      }
    });
  }
}
