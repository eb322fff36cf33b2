import { fullDiary } from "../support/tour-diary.js";

export const tours = {
  privacy: { diary: fullDiary, stops: { "home-place": ["/home-place"], privacy: ["/privacy"] } },
};
