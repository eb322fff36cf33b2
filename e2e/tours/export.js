import { sampleEntry } from "@allergy-diary/tools/simulation";
import { twoSeasons } from "@allergy-diary/tools/two-seasons";

const lived = twoSeasons();

/** Two seasons, a remedy that names the first tag, and one entry made under a wrong clock. */
const diary = (language) => ({
  ...lived,
  profile: { ...lived.profile, language },
  remedies: [{ id: "remedy", label: "Cat out of the bedroom", from: "2026-01-10", until: null }],
  entries: [
    ...lived.entries.filter(({ loggedAt }) => loggedAt < "2026-07-01"),
    sampleEntry("2027-07-01T09:00:00+02:00", 2),
  ],
});

const leaveOutFirstTag = async ({ page, words }) =>
  page.getByRole("group", { name: words["sharing.tags.group"] }).getByRole("checkbox").first().click();

const awaitMention = ({ page }) => page.getByText(/Cat out of the bedroom/).waitFor();

export const tours = {
  export: {
    diary,
    stops: {
      export: ["/history", "history.export"],
      contents: ["/export?period=all", /: 5 \S+ 5$/, leaveOutFirstTag, "sharing.question.add", awaitMention],
    },
  },
};
