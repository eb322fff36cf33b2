import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";

const show =
  (key) =>
  ({ page, words }) =>
    page.getByText(words[key], { exact: true }).last().scrollIntoViewIfNeeded();

async function failToFetch({ app, page, backend, words }) {
  backend.fail("/conditions");
  await app.travelTo("2026-07-02T12:00:00+02:00");
  await page.goto(`${backend.url}/insights`);
  await page.getByText(words["briefs.jobFailed.conditions"]).waitFor();
  await page.goto(`${backend.url}/problems`);
}

async function logThenCorrectClock({ app, page, words }) {
  await app.tap(/^Log severity 2/);
  await page.getByRole("button", { name: words["common.actions.undo"] }).waitFor();
  await app.travelTo("2027-07-01T13:00:00+02:00");
  await page.getByRole("button", { name: /^A wrong clock/ }).waitFor();
}

export const tours = {
  device: {
    diary: (language) => ({
      profile: sampleProfile({ language, notifyReminder: true, restUntil: "2027-03-01" }),
      entries: ["2027-06-29", "2027-06-30"].map((day) => sampleEntry(`${day}T20:00:00+02:00`, 2)),
    }),
    stops: {
      "no-problems": ["/problems"],
      resting: ["/settings", show("reminder.rest.wake")],
      "clock-doubt": ["/history", show("device.clock.confirm")],
      problems: [null, failToFetch, show("device.problems.intro")],
      "stray-entry": ["/", logThenCorrectClock],
    },
  },
};
