import { emptyDiary, fullDiary } from "../support/tour-diary.js";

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
  "logging-empty": { diary: emptyDiary, stops: { log: ["/log", "common.actions.save"] } },
  logging: {
    diary: fullDiary,
    stops: {
      log: ["/", "log.quick.logNow", "log.repeat"],
      tags: ["/settings", "settings.tags.title"],
      tag: [null, /^Cat/],
    },
  },
};
