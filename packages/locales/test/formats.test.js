import { expect, test } from "vitest";
import { formatsFor } from "../src/formats";

test("numbers, days and times follow the locale", () => {
  expect(formatsFor("de").number(3.45, 1)).toBe("3,5");
  expect(formatsFor("ru").day("2026-07-01", "long")).toBe("среда, 1 июля");
  expect(formatsFor("en-GB").time("21:15")).toBe("21:15");
});

test("no narrow no-break space is written, since Geist has none", () => {
  expect(formatsFor("fr").number(11000)).toBe("11\u00a0000");
});
