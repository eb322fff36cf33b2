import { expect, test } from "vitest";
import { addDays, eachDay, meansOver, slotsOf, yearBefore } from "../src";

const logged = new Map(Object.entries({ "2026-06-01": 0, "2026-06-03": 5 }));

test("an unlogged day is a gap, and a 0 is not", () => {
  expect(meansOver(slotsOf({ from: "2026-06-01", to: "2026-06-03" }), logged)).toEqual([0, null, 5]);
});

test("ten years are averaged by month, over the logged days alone", () => {
  const decade = slotsOf({ from: "2016-07-01", to: "2026-06-30" });
  expect([decade.step, decade.slots.length, meansOver(decade, logged).at(-1)]).toEqual(["month", 120, 2.5]);
});

test.each([
  [1, "day"],
  [100, "day"],
  [101, "week"],
  [366, "week"],
  [367, "month"],
])("the slots of %d days are %ss that hold each day once", (length, step) => {
  const span = { from: "2024-01-31", to: addDays("2024-01-31", length - 1) };
  const cut = slotsOf(span);
  expect(cut.step).toBe(step);
  expect(cut.slots.flatMap(({ from, to }) => eachDay(from, to))).toEqual(eachDay(span.from, span.to));
});

test("the year before has the same weekdays, also across a leap day", () => {
  expect(yearBefore({ from: "2024-03-04", to: "2024-03-10" })).toEqual({ from: "2023-03-06", to: "2023-03-12" });
});
