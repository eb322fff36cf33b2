import { LANGUAGES } from "@allergy-diary/domain";
import { readdirSync } from "node:fs";
import { expect, test } from "../support/fixtures.js";
import { allowLanguageSwitch } from "../support/languages.js";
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
 * A tour is walked in English, and each stop is switched through the languages. One whose steps leave words that a switch
 * cannot reach, as in a toast, says `inEachLanguage` and is walked in each.
 */
const folder = new URL("../tours/", import.meta.url);
const files = await Promise.all(readdirSync(folder).map((file) => import(new URL(file, folder).href)));
const TOURS = files.flatMap(({ tours }) => Object.entries(tours));

const CHECKED = process.env.LANGUAGES?.split(",") ?? LANGUAGES;

async function inspect(page, name, { language, size, textSize }) {
  await page.setViewportSize(size);
  // What is laid out from measurements takes a second frame.
  await page.evaluate(() => new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)));
  const faults = () => page.evaluate(findLayoutFaults, { wordsMayBreak: textSize > 100 });
  const message = `${name} in ${language} at ${size.width}`;
  await expect
    .configure({ soft: true })
    .poll(faults, { message, timeout: 5000, intervals: [50, 100, 250] })
    .toEqual([]);
  if (size === LARGE && language !== "en") expect.soft(await untranslated(page, language), message).toEqual([]);
  if (!process.env.SCREENSHOTS) return;
  await page.waitForTimeout(500);
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${language}-${size.width}-${textSize}/${name}.png` });
}

async function takeStep(step, fixtures) {
  if (typeof step === "function") return step(fixtures);
  await fixtures.app
    .control("button", fixtures.words[step] ?? step)
    .first()
    .click();
}

function walk([tour, { diary, now, stops }], { textSize, language, shownIn }) {
  const sizes = textSize === 100 ? [LARGE, SMALL] : [SMALL];
  const words = texts(language);

  test.describe(`${language} at ${textSize}%`, () => {
    test.use({ locale: language === "en" ? "en-GB" : language });

    test(`${tour} screens are whole, translated and accessible`, async ({ app, page, backend }) => {
      test.slow();
      if (textSize > 100) await doubleTextSize(page);
      const switchTo = await allowLanguageSwitch(page);
      await app.open("/health", { diary: diary(language), now });
      for (const [stop, [path, ...steps]] of Object.entries(stops)) {
        await page.setViewportSize(sizes[0]);
        if (path) await page.goto(backend.url + path);
        for (const step of steps) await takeStep(step, { app, page, backend, language, words });
        await expect(page.getByRole("heading", { level: 1 }).last()).toBeVisible();
        await expect(page.getByRole("progressbar", { name: words["common.loading"] })).toHaveCount(0);

        if (textSize === 100 && language === "en") {
          // axe judges only the text that is in view, so the whole screen is brought into it.
          await page.setViewportSize({ ...SMALL, height: 2600 });
          await expectAccessible(page);
        }
        for (const [turn, shown] of shownIn.entries()) {
          await switchTo(shown);
          // Each language starts at the size that the last one ended at.
          for (const size of turn % 2 ? sizes.toReversed() : sizes)
            await inspect(page, `${tour}-${stop}`, { language: shown, size, textSize });
        }
        await switchTo(language);
      }
    });
  });
}

// With SCREENSHOTS=folder, each stop is also saved as a picture. LANGUAGES=en,ru checks only those.
for (const textSize of [100, 200]) {
  for (const tour of TOURS) {
    if (!tour[1].inEachLanguage) walk(tour, { textSize, language: "en", shownIn: CHECKED });
    else for (const language of CHECKED) walk(tour, { textSize, language, shownIn: [language] });
  }
}
