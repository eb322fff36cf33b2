import { fullDiary } from "../support/tour-diary.js";

export const tours = {
  backup: { diary: fullDiary, stops: { backup: ["/backup"], restore: ["/restore"], "delete-all": ["/delete-all"] } },
};
