import { simulateDiary } from "@allergy-diary/tools/simulation";
import { oneSummer, twoAllergies } from "../support/insight-diaries.js";
import { emptyDiary } from "../support/tour-diary.js";

const inLanguage = (diary) => (language) => ({ ...diary, profile: { ...diary.profile, language } });

const shown =
  (name) =>
  ({ app }) =>
    app.control("button", name).waitFor();

const summer = oneSummer();

export const tours = {
  "insights-empty": {
    diary: emptyDiary,
    stops: { insights: ["/insights"], suspect: ["/suspect", "insights.test.start"] },
  },
  "insights-fortnight": { diary: inLanguage(simulateDiary({ days: 14, tags: 0 })), stops: { insights: ["/insights"] } },
  "insights-summer": {
    diary: inLanguage(summer.diary),
    now: summer.now,
    stops: {
      // By way of the unlock's notice, which would otherwise come later and stand before the season's.
      insights: ["/", "insights.notice.title", shown(/^Cat,/)],
      tag: [null, /^Cat,/],
      ended: ["/", shown(/^Your season has ended/)],
      season: [null, /^Your season has ended/],
    },
  },
  "insights-years": {
    diary: inLanguage(twoAllergies()),
    stops: {
      folded: ["/insights", /^Hints and the rest/],
      treatment: [null, /^Mite-proof bedding/],
      test: [null, "common.actions.close", /^Gym,/],
      seasons: ["/season"],
    },
  },
};
