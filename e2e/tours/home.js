import { emptyDiary, fullDiary } from "../support/tour-diary.js";

export const tours = {
  "home-empty": { diary: emptyDiary, stops: { home: ["/"], history: ["/history"] } },
  home: {
    diary: fullDiary,
    stops: {
      home: ["/"],
      history: ["/history"],
      settings: ["/settings"],
      credits: ["/credits"],
      disclaimer: ["/disclaimer"],
    },
  },
};
