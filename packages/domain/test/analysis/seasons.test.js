import { describe, expect, test } from "vitest";
import { seededRandom } from "../../../../tools/src/simulation";
import { analyse, hasJustEnded, isDueSoon, restDay } from "../../src/analysis";
import { analysed, dayAt, diaryOf, times, toSeverity, wander } from "./diaries";

const within = (n, from, to) => n >= from && n <= to;
/** Quiet days of 0, with a severity of 3 in each of the spans. */
const withSpells = (length, ...spans) =>
  times(length, (n) => ({ severity: spans.some((span) => within(n, ...span)) ? 3 : 0 }));
const spansOf = ({ seasons }) => seasons.map(({ from, to }) => [from, to]);
const dated = (...spans) => spans.map((span) => span.map(dayAt));
const unlogged = (days, from, to) =>
  days.map((day, n) => (within(n, from, to) ? { ...day, severity: undefined } : day));

describe("a season", () => {
  test("has its start, peak and end, its bad days and its days on as-needed medicine", () => {
    const days = withSpells(200, [50, 109]);
    for (const n of [78, 79, 80, 81, 82]) days[n] = { severity: 5, medication: true };
    days[60].severity = 2;
    expect(analysed(days).seasons).toMatchObject([
      {
        from: dayAt(50),
        peak: dayAt(80),
        to: dayAt(109),
        days: 60,
        badDays: 59,
        asNeededDays: 5,
        startSeen: true,
        endSeen: true,
        ongoing: false,
      },
    ]);
  });

  test("may come twice a year, or across New Year", () => {
    expect(spansOf(analysed(withSpells(365, [20, 60], [130, 170])))).toEqual(dated([20, 60], [130, 170]));
    const winter = analysed(withSpells(400, [240, 320]));
    expect(spansOf(winter)).toEqual([["2026-11-27", "2027-02-15"]]);
    expect(winter.comingSeasons).toMatchObject([{ due: "2027-11-27" }]);
  });

  test("is no cold, whether or not that was marked", () => {
    const marked = withSpells(200, [50, 80]).map((day) => ({ ...day, ill: day.severity > 0 || null }));
    expect(analysed(marked).seasons).toEqual([]);
    expect(analysed(withSpells(200, [50, 61])).seasons).toEqual([]);
    expect(analysed(withSpells(200, [50, 57], [68, 73])).seasons).toEqual([]);
  });

  test("is seldom shown to someone with symptoms all year", () => {
    const shown = times(40, (seed) => {
      const random = seededRandom(seed);
      const [spell, drift] = [wander(random, 0.5, 0.7), wander(random, 0.97, 0.2)];
      return analysed(times(365, () => ({ severity: toSeverity(2 + spell() + drift()) }))).seasons.length;
    });
    expect(shown.filter(Boolean).length).toBeLessThanOrEqual(1);
  });

  test("is not the time before a remedy that worked, nor a change that has not gone again", () => {
    const remedies = [{ id: "r", label: "Covers", from: dayAt(100), until: null }];
    expect(analyse({ ...diaryOf(withSpells(200, [40, 100])), remedies }, dayAt(200)).seasons).toEqual([]);
    expect(analysed(withSpells(200, [120, 200])).seasons).toEqual([]);
  });

  const withGrass = (days) => days.map((day) => ({ ...day, grass: day.severity ? 7 : 0, source: "estimate" }));

  test("says which edges the diary did not see", () => {
    const days = withGrass(withSpells(200, [50, 109]));
    expect(analysed(unlogged(days, 20, 64)).seasons).toMatchObject([
      { from: dayAt(65), startSeen: false, endSeen: true },
    ]);
    expect(analysed(unlogged(days, 95, 199)).seasons).toMatchObject([
      { to: dayAt(94), startSeen: true, endSeen: false },
    ]);
    expect(analysed(days.slice(0, 90)).seasons).toMatchObject([{ endSeen: false, ongoing: true }]);
  });

  test.each([
    ["21 days", withSpells(150, [50, 70]), 1],
    ["20 days", withSpells(150, [50, 69]), 0],
    ["240 days", withSpells(700, [100, 339]), 1],
    ["241 days", withSpells(700, [100, 340]), 0],
    ["a lull of 14 days", withSpells(250, [50, 79], [94, 123]), 1],
    ["a lull of 15 days", withSpells(250, [50, 79], [95, 124]), 2],
    ["a gap of 28 days", withGrass(unlogged(withSpells(300, [50, 150]), 80, 107)), 1],
    ["a gap of 29 days", withGrass(unlogged(withSpells(300, [50, 150]), 80, 108)), 2],
    ["10 logged days", withSpells(150, [50, 77]).map((day, n) => (day.severity && (n - 50) % 3 ? {} : day)), 1],
    ["9 logged days", withSpells(150, [50, 74]).map((day, n) => (day.severity && (n - 50) % 3 ? {} : day)), 0],
  ])("is counted rightly with %s", (_, days, count) => {
    expect(analysed(days).seasons).toHaveLength(count);
  });

  test.each([
    [1.25, false, 1],
    [1, false, 0],
    [1, true, 1],
    [0.5, true, 0],
  ])("%d points above quiet, with its pollen %s, makes %i", (height, hasPollen, count) => {
    const day = (n) => {
      const isIn = within(n, 60, 139);
      return { severity: isIn ? Math.floor(height + (n % 4) / 4) : 0, grass: isIn && hasPollen ? 7 : 0 };
    };
    expect(analysed(times(300, day)).seasons).toHaveLength(count);
  });
});

describe("the year before", () => {
  test("is compared on the dates that both years logged", () => {
    const days = unlogged(withSpells(600, [50, 109], [425, 464]), 430, 439);
    expect(analysed(days).yearOnYear).toMatchObject([
      {
        earlier: { from: dayAt(50), to: dayAt(109), days: 50, badDays: 50 },
        later: { from: dayAt(415), to: dayAt(474), days: 50, badDays: 30 },
      },
    ]);
  });

  test("is compared also where the season did not come back, but not where it was not logged", () => {
    expect(analysed(withSpells(600, [50, 109])).yearOnYear).toMatchObject([{ later: { days: 60, badDays: 0 } }]);
    expect(analysed(unlogged(withSpells(600, [50, 109]), 400, 500)).yearOnYear).toEqual([]);
  });

  test("is drawn week by week, with no bar for a week without a log", () => {
    const [later, earlier] = analysed(withSpells(400, [50, 109])).years;
    expect([later.year, earlier.year, earlier.means.length]).toEqual([2027, 2026, 52]);
    expect([earlier.means[0], earlier.means[14], earlier.means[23]]).toEqual([null, 0, 3]);
  });
});

describe("the next season", () => {
  const comingOn = (days, today) => analyse(diaryOf(days), dayAt(today)).comingSeasons;

  test("gets its notice three weeks before the mean of the earlier starts", () => {
    expect(comingOn(withSpells(600, [50, 109], [425, 474]), 600)).toMatchObject([
      { due: "2028-05-25", headsUp: "2028-05-04", last: { from: dayAt(425) } },
    ]);
  });

  test("is due after a year of silence too, and each of two has its own", () => {
    const days = withSpells(250, [20, 60], [130, 170]);
    expect(comingOn(days, 250).map(({ due }) => due)).toEqual(["2027-04-21", "2027-08-09"]);
    expect(comingOn(days, 430).map(({ due }) => due)).toEqual(["2027-08-09", "2028-04-21"]);
    expect(comingOn(days, 2000)).toEqual([]);
  });

  test("is expected earlier where the diary opened in the middle of it", () => {
    const days = withSpells(150, [0, 50]).map((day) => ({ ...day, grass: day.severity ? 7 : 0 }));
    expect(comingOn(days, 150)[0].due < "2027-03-20").toBe(true);
  });

  test("is news from its notice until three weeks after it was due", () => {
    const coming = { headsUp: dayAt(0), due: dayAt(21) };
    expect([-1, 0, 42, 43].map((day) => isDueSoon(coming, dayAt(day)))).toEqual([false, true, true, false]);
  });

  test("allows a rest only between seasons", () => {
    const restOn = (today, ongoing) => restDay([{ ongoing }], [{ headsUp: dayAt(100) }], dayAt(today));
    expect([restOn(0, false), restOn(0, true), restOn(90, false)]).toEqual([dayAt(100), null, null]);
  });
});

test.each([
  [15, true, true],
  [20, false, false],
  [29, false, true],
  [121, true, false],
])("%i days on, with its end seen %s, a season has just ended: %s", (days, endSeen, expected) => {
  expect(hasJustEnded({ to: dayAt(0), ongoing: false, endSeen }, dayAt(days))).toBe(expected);
});
