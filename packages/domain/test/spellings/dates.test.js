import fc from "fast-check";
import { expect, test } from "vitest";
import { dayFromNumber } from "../../src";
import { DateSurvey, readClock, readStamp } from "../../src/spellings";

const dayIn = (text, order = "dmy") => {
  const stamp = readStamp(text, order);
  return stamp && dayFromNumber(stamp.day);
};

test("every day reads back as each of the six languages writes it", () => {
  const locales = fc.constantFrom("en-US", "en-GB", "es", "pt", "pt-PT", "fr", "de", "ru");
  const styles = fc.constantFrom("short", "medium", "long", "full");
  fc.assert(
    fc.property(fc.integer({ min: 7000, max: 25_000 }), locales, styles, (day, locale, dateStyle) => {
      const text = new Date(day * 864e5).toLocaleDateString(locale, { dateStyle, timeZone: "UTC" });
      expect(dayIn(text, locale === "en-US" ? "mdy" : "dmy"), text).toBe(dayFromNumber(day));
    }),
    { seed: 3, numRuns: 600 },
  );
});

test.each(["45811", "45811,9", "20250603", "2025/6/3", "03-JUN-25", "3 June 2025 at 9:40 PM", "2025-06-03 (Tue)"])(
  "%s is 3 June",
  (text) => expect(dayIn(text)).toBe("2025-06-03"),
);

test.each(["2025-06-31", "June 3", "3", "Average", "2025-06-03 25:00", "1 2 3 4", "12345"])("%s is no date", (text) =>
  expect(dayIn(text)).toBeNull(),
);

test.each([
  ["9:40 pm", 21, 40],
  ["12:10\u202fa. m.", 0, 10],
  ["12 PM", 12, 0],
  ["21h40", 21, 40],
  ["21.40 Uhr", 21, 40],
  ["0.902777778", 21, 40],
  ["0.5", 12, 0],
])("%s is %i:%i", (text, hour, minute) => expect(readClock(text).seconds).toBe(3600 * hour + 60 * minute));

test.each([
  ["6/2/2025 6/3/2025", ["dmy", "mdy"]],
  ["6/2/2025 6/13/2025", ["mdy"]],
  ["6/2/2025 13/6/2025", ["dmy"]],
  ["13/6/2025 6/14/2025", ["dmy", "mdy"]],
  ["6/2/2025 6/31/2025", ["dmy", "mdy"]],
  ["02.06.2025 03.06.2025", ["dmy"]],
  ["6/6/2025 2025-06-07", ["dmy"]],
  ["25/06/13 25/06/14", ["dmy", "ymd"]],
])("%s allow %j", (cells, orders) => {
  const survey = new DateSurvey();
  for (const cell of cells.split(" ")) survey.observe(cell);
  expect(survey.result().orders).toEqual(orders);
});
