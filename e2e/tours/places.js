import { emptyDiary, fullDiary } from "../support/tour-diary.js";

const tap =
  (key, role) =>
  ({ app, words }) =>
    app.control(role, words[key]).click();

const openEstimatedCell = async ({ app, page, backend, words }) => {
  backend.setConditions({ source: { weather: "estimate" } });
  for (let times = 0; times < 2; times++) await app.tap(words["map.zoomOut"]);
  await page.getByRole("progressbar").waitFor({ state: "hidden" });
  await page.getByRole("button", { name: /\d[.,]\d/ }).click();
};

const failCells = ({ app, backend, words }) => {
  backend.fail("/cells");
  return app.tap(words["map.zoomIn"]).then(() => app.control("heading", words["map.unavailable.failed"]).waitFor());
};

export const tours = {
  "places-empty": { diary: emptyDiary, stops: { map: ["/map"], places: ["/places"], compare: ["/compare"] } },
  places: {
    diary: fullDiary,
    stops: {
      map: ["/map"],
      air: [null, tap("map.layer.aqi", "radio")],
      places: ["/places"],
      place: [null, /^Lisbon/],
      month: [null, "places.season.nextMonth", ({ page }) => page.getByText(/0–10/).last().scrollIntoViewIfNeeded()],
      compare: ["/places", "places.compare.title"],
      cell: ["/map", openEstimatedCell],
      failed: ["/map", failCells],
    },
  },
};
