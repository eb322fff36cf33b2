import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays, eachDay } from "../../src";
import * as places from "../../src/places";

const day = (date, changes = {}) => ({
  date,
  lat: 49.6,
  lon: 6.1,
  timeZone: "Europe/Luxembourg",
  pollen: { tree: 2, grass: 5, weed: 1, mould: null },
  aqi: 40,
  source: { pollen: "forecast", weather: "forecast", air: "forecast" },
  fetchedAt: `${date}T06:00:00Z`,
  ...changes,
});
const answerFrom = (first, changes) => eachDay(first, addDays(first, 4)).map((date) => day(date, changes));
const dates = (days) => days.map(({ date }) => date);

describe("the five days", () => {
  test.each(["2026-03-27", "2026-10-23"])("are consecutive at every hour around the clock change after %s", (first) => {
    for (let hour = 0; hour < 96; hour++) {
      const now = new Date(Date.parse(first) + hour * 3_600_000);
      const today = now.toLocaleDateString("sv", { timeZone: "Europe/Luxembourg" });
      expect(dates(places.daysAhead(answerFrom(first), now))).toEqual(eachDay(today, addDays(today, 4)));
    }
  });

  test("begin on Sydney's today for a phone in Toronto", () => {
    const sydney = answerFrom("2026-07-01", { timeZone: "Australia/Sydney", lon: 151.2 });
    expect(places.daysAhead(sydney, new Date("2026-07-01T09:59:00-04:00"))[0].date).toBe("2026-07-01");
    expect(places.daysAhead(sydney, new Date("2026-07-01T10:00:00-04:00"))[0].date).toBe("2026-07-02");
  });

  test("never carry another day's values, however old the answer", () => {
    const answer = answerFrom("2026-07-01");
    const check = (minutes) => {
      const days = places.daysAhead(answer, new Date(Date.parse("2026-07-01T00:00+02:00") + minutes * 60_000));
      expect(days[0].date).toBe(addDays("2026-07-01", Math.floor(minutes / 1440)));
      for (const { date, conditions } of days) expect(conditions?.date).toBe(date <= "2026-07-05" ? date : undefined);
    };
    fc.assert(fc.property(fc.nat(10 * 1440), check), { seed: 1 });
  });

  test("follow the backend when the phone's clock is behind", () => {
    const [today] = places.daysAhead(answerFrom("2026-07-02"), new Date("2026-07-01T23:58:00+02:00"));
    expect(today.conditions.date).toBe("2026-07-02");
  });

  test.each([undefined, "Mars/Olympus"])("go by the sun when the zone is %s", (timeZone) => {
    expect(places.todayAt({ timeZone, lon: 151.2 }, new Date("2026-07-01T15:00:00Z"))).toBe("2026-07-02");
  });
});

test.each([
  ["18:00", true, false],
  ["18:01", true, true],
  ["12:00", false, true],
  ["03:00", true, true],
])("an update from noon, at %s and online %s: stale %s", (time, isOnline, expected) => {
  expect(places.isStale(new Date("2026-07-01T12:00Z"), new Date(`2026-07-01T${time}Z`), isOnline)).toBe(expected);
});

describe("a season", () => {
  const season = (grass, tree = []) =>
    grass.map((level, at) => ({ month: at + 1, grass: level, tree: tree[at] ?? null, weed: 0, mould: null }));
  const SUMMER = [0.2, 0.7, 0.8, 3, 6, 8, 6, 3, 2, 1, 0.4, 0.2];

  test("has its easiest months in a span that runs over the new year", () => {
    expect(places.monthSpans(places.easiestMonths(season(SUMMER), ["grass"]))).toEqual([[11, 2]]);
  });

  test("names as easiest no month that lacks an allergen, or that is harder than a whole one", () => {
    const levels = fc.array(fc.option(fc.nat(100).map((tenths) => tenths / 10)), { minLength: 12, maxLength: 12 });
    const check = (grass, tree) => {
      const [year, types] = [season(grass, tree), ["grass", "tree"]];
      const easiest = places.easiestMonths(year, types);
      const whole = year.filter((month) => month.grass !== null && month.tree !== null);
      const shown = (isEasy) =>
        whole.filter(({ month }) => easiest.includes(month) === isEasy).map((month) => places.monthLevel(month, types));
      expect(shown(true)).toHaveLength(easiest.length);
      expect(easiest.length > 0).toBe(whole.length >= 6);
      expect(Math.max(...shown(true))).toBeLessThan(Math.min(...shown(false)));
    };
    fc.assert(fc.property(levels, levels, check), { seed: 1 });
    expect(places.easiestMonths(season(SUMMER), ["mould"])).toEqual([]);
  });

  test("does not recommend the grass peak for having no grass data", () => {
    const tree = [4, 5, 6, 6, 0, 0, 1, 1, 1, 1, 1, 2];
    expect(places.easiestMonths(season(SUMMER.with(4, null).with(5, null), tree), ["grass", "tree"])).toEqual([10, 11]);
    expect(places.easiestMonths(season(Array(12).fill(null), tree), ["grass", "tree"])).toEqual([]);
  });

  test("takes a month's source from the allergen that sets its level", () => {
    const month = { grass: 4, tree: 6, dustMite: 5, source: "measured", dustMiteSource: "estimate" };
    const choices = [["grass", "dustMite"], ["tree", "dustMite"], ["mould"]];
    expect(choices.map((types) => places.monthSource(month, types))).toEqual(["estimate", "measured", null]);
  });

  test("tells no data from 0", () => {
    const [january] = season(SUMMER);
    expect([["mould"], ["weed"], ["weed", "grass"]].map((types) => places.monthLevel(january, types))).toEqual([
      null,
      0,
      0.2,
    ]);
  });

  test("names exactly the months it is given", () => {
    const check = (months) => {
      const named = places
        .monthSpans(months)
        .flatMap(([first, last]) =>
          Array.from({ length: ((last - first + 12) % 12) + 1 }, (_, n) => ((first + n - 1) % 12) + 1),
        );
      expect(named.sort((a, b) => a - b)).toEqual(months);
    };
    fc.assert(fc.property(fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]), check), { seed: 1 });
  });
});

describe("a place", () => {
  const paris = { providerId: "1", name: "Paris", region: "Texas", country: "United States", lat: 33.66, lon: -95.55 };

  test("is offered beside home, unless it is home", () => {
    const home = { name: "Paris", providerId: places.idOfPoint(paris), lat: 33.7, lon: -95.5 };
    const french = { ...paris, providerId: "2", lat: 48.9, lon: 2.3 };
    expect(places.withHome([french], home)).toEqual([french, home]);
    expect(places.withHome([french, paris], home)).toEqual([french, paris]);
    expect(places.withHome([french], null)).toEqual([french]);
    expect(places.pointOfId(home.providerId)).toEqual({ lat: 33.7, lon: -95.5 });
  });

  test("takes its region beside a namesake", () => {
    expect(places.distinctName(paris, [paris])).toBe("Paris");
    expect(places.distinctName(paris, [paris, { ...paris, providerId: "2" }])).toBe("Paris, Texas");
  });
});
