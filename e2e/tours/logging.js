import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { emptyDiary, fullDiary } from "../support/tour-diary.js";

const medicines = [
  { id: "m1", name: "Cetirizine", kind: "antihistamine", courses: [{ from: null, until: null }] },
  {
    id: "m2",
    name: "Mometasone",
    kind: "nasalSteroid",
    courses: [
      { from: "2025-04-01", until: "2025-08-31" },
      { from: "2026-04-10", until: null },
    ],
  },
  ...["Salbutamol", "Azelastine drops", "Saline"].map((name) => ({ id: name, name, kind: "other", courses: [] })),
].map((medicine) => ({ ...medicine, removed: false }));

const filledIn = {
  id: "full",
  symptoms: { sneezing: 2, cough: 1, wheeze: 0 },
  triggerTags: ["pets", "dust", "smoke", "bedding", "cleaning", "exercise", "sleepingAway"],
  medication: true,
  medicines: ["m1", "m2"],
  impact: ["sleep"],
  ill: true,
  note: "Stayed with friends in the country, and slept badly in the attic room.",
};

/** Everything switched on: treatments, the extra symptoms, a tested tag, a cold, and an entry in a mistyped year. */
const busyDiary = (language) => ({
  profile: sampleProfile({
    language,
    sensitivities: ["dustMite"],
    extraSymptoms: true,
    tagTest: { tagId: "openWindow", since: "2026-06-01" },
  }),
  medicines,
  remedies: [{ id: "r1", label: "Air filter", from: "2026-03-01", until: "2026-06-01" }],
  entries: [
    sampleEntry("0002-06-04T03:54:00-04:56", 2, { id: "mistyped", createdAt: "2026-06-05T08:00:00+02:00" }),
    sampleEntry("2026-06-29T09:00:00+02:00", 2),
    sampleEntry("2026-06-30T09:00:00+02:00", 4, filledIn),
  ],
});

const logNumber =
  (severity) =>
  ({ page }) =>
    page
      .getByRole("main")
      .getByRole("button", { name: new RegExp(`^\\D+ ${severity}\\b.*, \\D+$`) })
      .last()
      .click();

async function outlastToast({ page }) {
  await page.getByRole("alert").waitFor();
  await page.clock.fastForward(9000);
}

const choose =
  (role, index, times = 1) =>
  ({ page }) =>
    page.getByRole("dialog").getByRole(role).nth(index).click({ clickCount: times });

export const tours = {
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
  "logging-empty": {
    diary: emptyDiary,
    stops: {
      log: ["/log", "common.actions.save"],
      treatments: ["/treatments"],
      medicine: [null, "treatments.medicine.add", "common.actions.save"],
    },
  },
  "logging-toasts": {
    diary: busyDiary,
    now: "2026-07-02T00:20:00+02:00",
    inEachLanguage: true,
    stops: {
      corrected: ["/", logNumber(3), logNumber(4)],
      care: [null, "log.quick.logNow", choose("radio", 4), choose("checkbox", 5, 3), "common.actions.save"],
    },
  },
  "logging-busy": {
    diary: busyDiary,
    stops: {
      edit: ["/log#full"],
      tags: [null, /More tags$/],
      medicines: [null, "common.actions.done", /More medicines$/],
      when: [null, "common.actions.done", /^When/],
      day: ["/day#2026-06-30"],
      cold: [null, "log.cold.more"],
      history: ["/history"],
      mend: [null, /^Fix the date/],
      treatments: ["/treatments"],
      undated: [null, /^Cetirizine/],
      courses: [null, ({ page }) => page.goBack(), /^Mometasone/],
      rename: [null, ({ page }) => page.getByRole("textbox").first().fill("Nasal spray"), "common.actions.save"],
      remedy: ["/remedy#r1"],
      question: ["/", logNumber(3), outlastToast],
      usual: [null, "log.followUp.skip", "log.followUp.skip", "treatments.usual.notAll"],
    },
  },
  logging: {
    diary: fullDiary,
    stops: {
      log: ["/", "log.quick.logNow", "log.repeat"],
      tags: ["/settings", "settings.tags.title"],
      tag: [null, /^Cat/],
    },
  },
};
