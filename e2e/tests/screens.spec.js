import { LANGUAGES } from "@allergy-diary/domain";
import { sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";
import { findLayoutFaults } from "../support/layout-faults.js";
import { doubleTextSize, expectAccessible } from "../support/look.js";
import { savedPlaces } from "../support/places.js";
import { texts, untranslated } from "../support/texts.js";

const [LARGE, SMALL] = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const diary = { ...simulateDiary({ days: 120, seed: 4 }), places: savedPlaces("lisbon", "sydney", "berlin") };

// A stop is a path, then the controls to tap there: a text's key, or a pattern.
const TOURS = {
  onboarding: {
    diary: () => null,
    stops: {
      welcome: ["/"],
      sensitivities: [null, "onboarding.welcome.accept"],
      place: [null, "onboarding.sensitivities.unsure"],
      privacy: [null, "onboarding.later"],
      notifications: [null, "common.actions.continue"],
    },
  },
  empty: {
    diary: (language) => ({ profile: sampleProfile({ language, homeLat: null, homeLon: null, sensitivities: [] }) }),
    stops: {
      home: ["/"],
      log: ["/log", "common.actions.save"],
      history: ["/history"],
      insights: ["/insights"],
      map: ["/map"],
      places: ["/places"],
    },
  },
  full: {
    diary: (language) => ({ ...diary, profile: { ...diary.profile, language } }),
    stops: {
      home: ["/"],
      log: [null, "log.quick.logNow", "log.repeat"],
      history: ["/history"],
      export: [null, "history.export"],
      insights: ["/insights"],
      finding: [null, /Cat/],
      map: ["/map"],
      places: ["/places"],
      place: [null, /^Lisbon/],
      compare: ["/places", "places.compare.title"],
      settings: ["/settings"],
      tags: [null, "settings.tags.title"],
      tag: [null, /^Cat/],
      "home-place": ["/home-place"],
      privacy: ["/privacy"],
      backup: ["/backup"],
      restore: ["/restore"],
      "delete-all": ["/delete-all"],
      credits: ["/credits"],
      disclaimer: ["/disclaimer"],
    },
  },
};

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

      for (const [tour, { diary, stops }] of Object.entries(TOURS)) {
        test(`${tour} screens are whole, translated and accessible`, async ({ app, page, backend }) => {
          test.slow();
          if (textSize > 100) await doubleTextSize(page);
          await app.open("/health", { diary: diary(language) });
          for (const [stop, [path, ...taps]] of Object.entries(stops)) {
            await page.setViewportSize(textSize === 100 ? LARGE : SMALL);
            if (path) await page.goto(backend.url + path);
            for (const name of taps)
              await app
                .control("button", texts(language)[name] ?? name)
                .first()
                .click();
            await inspect(page, `${tour}-${stop}`, { language, textSize });
          }
        });
      }
    });
  }
}
