import { twoAllergies } from "../support/insight-diaries.js";
import { emptyDiary, fullDiary } from "../support/tour-diary.js";

const inLanguage = (diary) => (language) => ({ ...diary, profile: { ...diary.profile, language } });

const scrollTo =
  (key) =>
  ({ app, words }) =>
    app.control("heading", words[key]).evaluate((heading) => heading.scrollIntoView());

export const tours = {
  "insights-empty": {
    diary: emptyDiary,
    stops: {
      insights: ["/insights"],
      suspect: ["/suspect", "insights.test.start"],
      remedy: ["/remedy", ({ app, words }) => app.tap(words["remedies.form.ended"], "switch"), "common.actions.save"],
    },
  },
  insights: { diary: fullDiary, stops: { insights: ["/insights"], finding: [null, /^Cat/] } },
  "insights-habits": {
    diary: inLanguage(twoAllergies()),
    stops: {
      masked: ["/insights", scrollTo("insights.sections.masked")],
      hints: [null, scrollTo("insights.sections.hints")],
      sensitivities: [null, scrollTo("insights.sections.sensitivities")],
      tests: [null, scrollTo("insights.test.title")],
      remedies: ["/remedies"],
      remedy: [null, /Mite-proof bedding$/],
      suspect: ["/suspect"],
    },
  },
};
