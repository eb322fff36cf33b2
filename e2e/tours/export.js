import { fullDiary } from "../support/tour-diary.js";

export const tours = {
  export: { diary: fullDiary, stops: { export: ["/history", "history.export"] } },
};
