import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { analyse } from "../../src/analysis";
import { conditionsOn, dayAt, diaryOf, entryOn, times } from "./diaries";

const reading = (max) => fc.option(fc.integer({ min: 0, max }), { freq: 8 });
const anyDay = fc.record({
  severity: fc.option(fc.integer({ min: 0, max: 5 }), { nil: undefined }),
  tags: fc.subarray(["Cat", "Gym", "Wine"]),
  answers: fc.dictionary(fc.constant("Dog"), fc.boolean(), { noNullPrototype: true }),
  medication: fc.constantFrom(null, null, false, true),
  source: fc.constantFrom("measured", "measured", "forecast", "estimate"),
  ...{ grass: reading(10), tree: reading(10), tempMaxC: reading(35), humidityPct: reading(100), aqi: reading(200) },
});
const anyDays = fc.array(anyDay, { minLength: 20, maxLength: 50 });
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 40 });
const TODAY = dayAt(50);

afterEach(() => vi.unstubAllEnvs());

test("the order of entries, tags and conditions changes nothing", () => {
  check(anyDays, fc.gen(), (days, generate) => {
    const diary = diaryOf(days);
    diary.entries.push(entryOn(3, 2, { id: "second" }));
    const shuffled = (list) => generate(fc.shuffledSubarray, list, { minLength: list.length });
    const mixed = {
      ...diary,
      entries: shuffled(diary.entries),
      tags: shuffled(diary.tags),
      conditions: shuffled(diary.conditions),
    };
    expect(analyse(mixed, TODAY)).toEqual(analyse(diary, TODAY));
  });
});

test("the phone's time zone changes nothing", () => {
  check(anyDays, (days) => {
    const [singapore, losAngeles] = ["Asia/Singapore", "America/Los_Angeles"].map((zone) => {
      vi.stubEnv("TZ", zone);
      return { offset: new Date(TODAY).getTimezoneOffset(), analysis: analyse(diaryOf(days), TODAY) };
    });
    expect(singapore.offset).not.toBe(losAngeles.offset);
    expect(singapore.analysis).toEqual(losAngeles.analysis);
  });
});

test("100 days of conditions before the first entry change nothing", () => {
  check(anyDays, (days) => {
    const diary = diaryOf(days);
    const earlier = times(100, (n) => conditionsOn(-1 - n, { grass: 10, tempMaxC: 35 }));
    expect(analyse({ ...diary, conditions: [...earlier, ...diary.conditions] }, TODAY)).toEqual(analyse(diary, TODAY));
  });
});

test("a constant diary gives no finding, and an outlook near its severity", () => {
  check(anyDays, fc.integer({ min: 0, max: 5 }), (days, severity) => {
    const { findings, betterDays, outlook, coverage } = analyse(
      diaryOf(days.map((day) => ({ ...day, severity, medication: null }))),
      dayAt(days.length),
    );
    expect([findings, betterDays, coverage.allDaysAlike]).toEqual([[], [], true]);
    expect(Math.abs(outlook[0].severity - severity)).toBeLessThanOrEqual(0.5);
  });
});

test("every result is plain JSON without NaN, and every finding meets the rule", () => {
  check(anyDays, (days) => {
    const remedies = [{ id: "covers", label: "Covers", from: dayAt(20), until: null }];
    const analysis = analyse({ ...diaryOf(days), remedies }, TODAY);
    expect(JSON.parse(JSON.stringify(analysis))).toEqual(analysis);
    for (const { severity } of analysis.outlook) expect(severity >= 0 && severity <= 5).toBe(true);
    for (const { effect, daysWith, daysWithout, detail } of analysis.findings) {
      expect(effect).toBeGreaterThanOrEqual(1);
      expect(Math.min(daysWith, daysWithout)).toBeGreaterThanOrEqual(3);
      expect(detail.severityCounts.with.reduce((sum, count) => sum + count)).toBe(daysWith);
    }
  });
});
