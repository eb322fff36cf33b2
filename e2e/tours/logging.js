import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { emptyDiary, fullDiary } from "../support/tour-diary.js";

const medicines = [
  { id: "m1", name: "Cetirizine", kind: "antihistamine", courses: [{ from: null, until: null }], removed: false },
  { id: "m2", name: "Mometasone", kind: "nasalSteroid", courses: [{ from: null, until: null }], removed: false },
  { id: "m3", name: "Salbutamol", kind: "reliever", courses: [], removed: false },
];

/** Everything switched on: medicines, the extra symptoms, a tested tag, and an entry in a mistyped year. */
const busyDiary = (language) => ({
  profile: sampleProfile({
    language,
    sensitivities: ["dustMite"],
    extraSymptoms: true,
    tagTest: { tagId: "openWindow", since: "2026-06-01" },
  }),
  medicines,
  entries: [sampleEntry("0002-06-04T03:54:00-04:56", 2, { id: "mistyped", createdAt: "2026-06-05T08:00:00+02:00" })],
});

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
      medicines: ["/medicines"],
      medicine: [null, "medicines.add", "common.actions.save"],
    },
  },
  "logging-busy": {
    diary: busyDiary,
    inEachLanguage: true,
    now: "2026-07-02T00:20:00+02:00",
    stops: {
      question: [
        "/",
        ({ page }) =>
          page
            .getByRole("main")
            .getByRole("button", { name: /^\D+ 3\b.*, \D+$/ })
            .last()
            .click(),
      ],
      usual: [null, "log.yes"],
      log: [null, "log.quick.logNow"],
      care: [null, choose("radio", 4), choose("checkbox", 5, 3), "common.actions.save"],
      mend: ["/log#mistyped"],
      medicines: ["/medicines"],
      medicine: [null, /^Mometasone/],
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
