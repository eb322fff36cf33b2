import { sampleEntry, simulateDiary } from "@allergy-diary/tools/simulation";

const kept = simulateDiary({ days: 120, seed: 4, habits: "real" });

/** Four months kept with real habits, and one entry made under a wrong clock. */
const diary = (language) => ({
  ...kept,
  profile: { ...kept.profile, language },
  entries: [...kept.entries, sampleEntry("2027-07-01T09:00:00+02:00", 2)],
});

const leaveOutFirstTag = async ({ page, words }) =>
  page.getByRole("group", { name: words["sharing.tags.group"] }).getByRole("checkbox").first().click();

export const tours = {
  export: {
    diary,
    stops: {
      export: ["/history", "history.export"],
      contents: ["/export?period=all", /: 5 \S+ 5$/, leaveOutFirstTag, "sharing.question.add"],
    },
  },
};
