import { emptyDiary, fullDiary } from "../support/tour-diary.js";

export const tours = {
  "places-empty": { diary: emptyDiary, stops: { map: ["/map"], places: ["/places"] } },
  places: {
    diary: fullDiary,
    stops: {
      map: ["/map"],
      places: ["/places"],
      place: [null, /^Lisbon/],
      compare: ["/places", "places.compare.title"],
    },
  },
};
