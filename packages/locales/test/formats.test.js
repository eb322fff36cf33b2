import { expect, test } from "vitest";
import { formatsFor, habitsOf, localeFor, measuresFor } from "../src/formats";

test("numbers, days and times follow the locale", () => {
  expect(formatsFor("de").number(3.45, 1)).toBe("3,5");
  expect(formatsFor("ru").day("2026-07-01", "long")).toBe("среда, 1 июля");
  expect(formatsFor("en-GB").time("21:15")).toBe("21:15");
});

test("no narrow no-break space is written, since Geist has none", () => {
  expect(formatsFor("fr").number(11000)).toBe("11\u00a0000");
});

test("a number is rounded before it is formatted, and is never −0", () => {
  const { number } = formatsFor("en");
  expect([number(2.5), number(-2.5), number(0.25, 1), number(-0.3)]).toEqual(["3", "-3", "0.3", "0"]);
});

test.each([
  ["en", "de", "DE", null, "3 Jan", "20:00"],
  ["en", "pl", "PL", null, "3 Jan", "20:00"],
  ["en", "ru", "RU", null, "3 Jan", "20:00"],
  ["en", "ar", "EG", null, "3 Jan", "8:00 pm"],
  ["en", "ja", "JP", null, "Jan 3", "20:00"],
  ["en", "en", "US", null, "Jan 3", "8:00 PM"],
  ["en", "en", "US", true, "Jan 3", "20:00"],
  ["en", "en", "GB", false, "3 Jan", "8:00 pm"],
  ["de", "en", "US", false, "3. Jan.", "8:00 PM"],
  ["fr", null, null, true, "3 janv.", "20:00"],
])("%s on a %s-%s phone whose 24-hour switch is %s writes %s and %s", (app, language, region, clock, date, hour) => {
  const { day, time } = formatsFor(localeFor(app, habitsOf(language, region, clock)));
  expect([day("2027-01-03", "short"), time("20:00").replace("\u00a0", " ")]).toEqual([date, hour]);
});

test.each([
  ["en", "us", "temp", -6, "21 °F"],
  ["en", "us", "temp", -17.9, "0 °F"],
  ["en", "us", "wind", 16, "10 mph"],
  ["en", "us", "rain", 12.7, "0.50 in"],
  ["en", "us", "rain", 0.1, "<0.01 in"],
  ["en", "us", "rain", 0, "0 in"],
  ["en", "metric", "temp", -0.3, "0 °C"],
  ["en", "metric", "rain", 1, "1 mm"],
  ["de", "metric", "rain", 2.45, "2,5 mm"],
  ["ru", "metric", "wind", 16.5, "17 км/ч"],
])("in %s with %s units, a %s of %d reads %s", (locale, system, quantity, metric, text) => {
  expect(measuresFor(locale, system).measure(quantity, metric)).toBe(text.replace(" ", "\u00a0"));
});
