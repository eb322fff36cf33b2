import { SENSITIVITIES } from "@allergy-diary/domain";
import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { emptyDiary } from "../support/tour-diary.js";

const twoSeasons = simulateDiary({ days: 420, seed: 4, habits: "real" });
twoSeasons.remedies.push({ id: "rinse", label: "Saline rinse", from: "2026-06-10", until: "2026-06-24" });
const keptDiary = (language) => ({ ...twoSeasons, profile: { ...twoSeasons.profile, language } });
const badDay = twoSeasons.entries.findLast(({ medicines, impact }) => medicines.length > 0 && impact?.length > 0);

const oddDiary = (language) => ({
  profile: sampleProfile({ language, sensitivities: [...SENSITIVITIES], units: "us" }),
  entries: [sampleEntry("2027-07-01T09:00:00+02:00", 4), sampleEntry("2025-01-10T09:00:00+01:00", 2)],
});

const choose =
  (role, key) =>
  ({ app, words }) =>
    app.tap(words[key] ?? key, role);
const search =
  (text) =>
  ({ app, words }) =>
    app.control("searchbox", words["history.filter.words"]).fill(text);

async function estimateEverything({ page, backend }) {
  backend.setConditions({
    pollen: { grass: 10 },
    aqi: null,
    source: { pollen: "estimate", weather: "estimate", air: null },
  });
  await page.goto(backend.url);
}

async function withdrawHumidity({ app, backend, words }) {
  backend.setConditions({ humidityPct: null, source: { weather: "forecast" } });
  await app.tap(words["forecast.refresh"]);
  await app.control("main").getByText(words["forecast.levels.noHumidity"]).scrollIntoViewIfNeeded();
}

export const tours = {
  "home-empty": { diary: emptyDiary, stops: { home: ["/"], history: ["/history"] } },
  home: {
    diary: keptDiary,
    stops: {
      home: ["/"],
      settings: ["/settings"],
      credits: ["/credits"],
      disclaimer: ["/disclaimer"],
    },
  },
  "home-history": {
    diary: keptDiary,
    stops: {
      month: ["/history"],
      overlays: [null, choose("checkbox", "common.allergen.grass"), choose("checkbox", "history.chart.yearBefore")],
      all: [null, choose("radio", "history.all")],
      filter: [null, "history.filter.open", choose("checkbox", "Cat")],
      unmatched: [null, search("zzz")],
      day: [`/day#${badDay.loggedAt.slice(0, 10)}`],
    },
  },
  "home-odd": {
    diary: oddDiary,
    stops: {
      estimate: [null, estimateEverything],
      "no-humidity": [null, withdrawHumidity],
      misdated: ["/history"],
      "empty-day": ["/day#2026-06-29"],
      "old-day": ["/day#2025-01-09"],
      "no-conditions": [null, "history.day.next"],
    },
  },
};
