import { sampleProfile } from "@allergy-diary/tools/simulation";
import { fullDiary } from "../support/tour-diary.js";

const search =
  (text) =>
  ({ page }) =>
    page.getByRole("textbox").last().fill(text);

/** Scrolls to a text, once it is there. */
const show =
  (key) =>
  ({ page, words }) =>
    page.getByText(words[key], { exact: true }).last().scrollIntoViewIfNeeded();

async function searchUnanswered({ page, backend }) {
  backend.fail("/places/search", { reply: "drop" });
  await Promise.all([page.waitForEvent("requestfailed"), search("Paris")({ page })]);
  await page.goto(`${backend.url}/privacy`);
}

async function outdateBrief({ app, page, backend, words }) {
  await page.getByText(/^Stand-in morning brief/).waitFor();
  backend.setConditions({ pollen: { grass: 9.9 } });
  backend.fail("/briefs", { status: 400 });
  await app.tap(words["forecast.refresh"]);
}

async function failConditions({ app, page, backend }) {
  backend.fail("/conditions");
  await app.travelTo("2026-07-02T12:00:00+02:00");
  await page.goto(`${backend.url}/insights`);
}

export const tours = {
  privacy: {
    diary: fullDiary,
    stops: {
      "home-place": ["/home-place"],
      "home-change": [null, search("Lisbon"), /^Lisbon/],
      privacy: ["/privacy"],
      requests: ["/places", searchUnanswered, show("privacy.requests.noAnswer")],
    },
  },
  jobs: {
    diary: (language) => ({ profile: sampleProfile({ language, notifyReminder: true }) }),
    stops: {
      reminder: ["/settings", show("reminder.time")],
      outdated: ["/", outdateBrief, show("briefs.failed")],
      failure: [null, failConditions, show("briefs.jobFailed.conditions")],
    },
  },
};
