import { emptyDiary, fullDiary } from "../support/tour-diary.js";

export const tours = {
  "insights-empty": { diary: emptyDiary, stops: { insights: ["/insights"] } },
  insights: { diary: fullDiary, stops: { insights: ["/insights"], finding: [null, /Cat/] } },
};
