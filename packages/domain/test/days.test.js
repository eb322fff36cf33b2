import { afterEach, describe, expect, test, vi } from "vitest";
import { sampleEntry, sampleProfile } from "../../../tools/src/simulation";
import * as domain from "../src";

const { conditionsByDay, EMPTY_DRAFT, moveHome, problemsOf, summariseDays, timestampAt } = domain;

afterEach(() => vi.unstubAllEnvs());

test("a second entry with only a severity keeps the day's symptoms, and the higher severity counts", () => {
  const days = summariseDays([
    sampleEntry("2026-06-01T20:00:00+02:00", 4),
    sampleEntry("2026-06-01T08:00:00+02:00", 2, { medication: false, symptoms: { sneezing: 2, cough: 0 } }),
    sampleEntry("2026-06-03T08:00:00+02:00", 0),
  ]);
  expect(days).toMatchObject([
    { day: "2026-06-01", severity: 4, symptoms: { sneezing: 2, cough: 0 }, medication: false },
    { day: "2026-06-03", severity: 0, medication: null },
  ]);
});

test.each(["Pacific/Kiritimati", "America/Los_Angeles", "Europe/Berlin"])(
  "calendar days are the same in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    expect(domain.eachDay("2026-03-28", "2026-03-30")).toEqual(["2026-03-28", "2026-03-29", "2026-03-30"]);
    expect(domain.periodStart("2026-11-03", 7)).toBe("2026-10-28");
    expect(domain.weekStart("2026-11-01")).toBe("2026-10-26");
  },
);

describe("an entry's time", () => {
  const now = new Date("2026-07-01T12:00:00+02:00");
  const timeProblem = (loggedAt, original) => problemsOf({ ...EMPTY_DRAFT, loggedAt }, now, original).time;

  test("is refused in the future or over a year back, unless it is unchanged", () => {
    expect(timeProblem("2026-07-01T12:01:00+02:00")).toBe("future");
    expect(timeProblem("2025-07-01T11:59:00+02:00")).toBe("tooOld");
    expect(timeProblem("2025-07-01T12:01:00+02:00")).toBeUndefined();
    expect(timeProblem("2020-01-01T08:00:00+01:00", sampleEntry("2020-01-01T08:00:00+01:00", 1))).toBeUndefined();
  });

  test("takes the offset in force at the picked moment, but keeps another zone's", () => {
    vi.stubEnv("TZ", "Europe/Berlin");
    expect(timestampAt("2026-03-27T21:15", "2026-04-02T10:00:00+02:00")).toBe("2026-03-27T21:15:00.000+01:00");
    expect(timestampAt("2026-03-27T00:45", "2026-03-27T00:30:00+08:00")).toBe("2026-03-27T00:45:00+08:00");
  });

  test("stays on today when 'earlier today' is chosen just after midnight", () => {
    vi.stubEnv("TZ", "Europe/Berlin");
    expect(domain.earlierToday(new Date("2026-07-01T00:40:00+02:00"))).toBe("2026-07-01T00:00:00.000+02:00");
  });
});

test("a note's length counts characters, not code units", () => {
  const noteProblem = (note) => problemsOf({ ...EMPTY_DRAFT, note }, new Date()).note;
  expect(noteProblem("🤧".repeat(280))).toBeUndefined();
  expect(noteProblem("a".repeat(281))).toBe("tooLong");
});

test("a day's conditions are those of where it was logged, else of home as it then was", () => {
  const [home, berlin, lisbon] = [
    { lat: 49.6, lon: 6.1 },
    { lat: 52.5, lon: 13.4 },
    { lat: 38.7, lon: -9.1 },
  ];
  const profile = moveHome(sampleProfile(), { ...berlin, name: "Berlin" }, "2026-06-03");
  const days = summariseDays([
    sampleEntry("2026-06-02T08:00:00+01:00", 1, lisbon),
    sampleEntry("2026-06-04T08:00:00+09:00", 1, { lat: 35.7, lon: 139.7 }),
  ]);
  const stored = domain
    .eachDay("2026-06-01", "2026-06-04")
    .flatMap((date) => [home, berlin, lisbon].map((place) => ({ date, ...place })));
  expect([...conditionsByDay(profile, days, stored).values()]).toMatchObject([home, lisbon, berlin]);
});
