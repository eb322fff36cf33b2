import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../src";
import { morningDays, reminderDays, restingUntil } from "../src/reminders";

const TODAY = "2026-06-10";
const ends = (days) => [days[0], days.at(-1)];

test.each([
  ["two weeks from being switched on", null, "2026-06-10", [], ["2026-06-10", "2026-06-23"]],
  ["from tomorrow once today is logged", null, "2026-01-01", ["2026-06-10"], ["2026-06-11", "2026-06-24"]],
  ["up to two weeks after the last entry", null, "2026-01-01", ["2026-05-27"], ["2026-06-10", "2026-06-10"]],
  ["no more after that", null, "2026-01-01", [], [undefined, undefined]],
  ["two weeks from the end of a rest", "2027-03-01", "2026-01-01", ["2026-06-09"], ["2027-03-01", "2027-03-14"]],
  ["the rest of them once it has ended", "2026-06-05", "2026-01-01", [], ["2026-06-10", "2026-06-18"]],
  ["as if a fast clock had set no rest", "2028-03-01", "2026-01-01", ["2026-06-09"], ["2026-06-10", "2026-06-23"]],
])("the evening reminder, %s", (_, restUntil, switchedOn, logged, expected) => {
  expect(ends(reminderDays({ restUntil }, switchedOn, logged, TODAY))).toEqual(expected);
});

test("the morning notification repeats daily, or comes back for six weeks after a rest", () => {
  for (const restUntil of [null, "2026-03-01", TODAY, "2028-03-01"])
    expect(morningDays({ restUntil }, TODAY)).toBeNull();
  expect(ends(morningDays({ restUntil: "2027-03-01" }, TODAY))).toEqual(["2027-03-01", "2027-04-11"]);
});

test("nothing comes in a rest or on a logged day, and iOS's 64 leave room for five that come once", () => {
  const day = (min, max) => fc.integer({ min, max }).map((offset) => addDays(TODAY, offset));
  const diaries = [fc.option(day(-30, 30)), day(-30, 0), fc.uniqueArray(day(-14, 1))];
  const holds = (restUntil, switchedOn, logged) => {
    const reminders = reminderDays({ restUntil }, switchedOn, logged, TODAY);
    const all = [...reminders, ...(morningDays({ restUntil }, TODAY) ?? [TODAY])];
    const first = restingUntil({ restUntil }, TODAY) ?? TODAY;
    return all.length <= 59 && all.every((one) => one >= first) && !reminders.some((one) => logged.includes(one));
  };
  fc.assert(fc.property(...diaries, holds), { seed: 1 });
});
