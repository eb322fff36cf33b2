import { describe, expect, test } from "vitest";
import { reportWording } from "../../../locales/src/report";
import { addDays, eachDay, LANGUAGES } from "../../src";
import { fileNameOf, REPORT_FORMATS } from "../../src/report";
import { conditions, entry, finding, pagesOf, reportOf, TODAY, unlocked, wordsOf, write } from "./examples";

const read = (report, format, language) =>
  format === "html" ? wordsOf(pagesOf(write(report, format, language))[0]) : write(report, format, language);

describe.each(REPORT_FORMATS)("%s", (format) => {
  const diary = {
    entries: [entry(TODAY, { note: "zebrafinch", triggerTags: ["tag-id"], lat: 38.7, lon: -9.1 })],
    tags: [{ id: "tag-id", label: "Cat" }],
    conditions: [conditions(TODAY, { lat: 38.7, lon: -9.1 })],
    analysis: unlocked([finding("Cat", { tagId: "tag-id" })]),
  };

  test("holds a note only when notes are chosen", () => {
    expect(write(reportOf(diary), format)).toContain("zebrafinch");
    expect(write(reportOf({ ...diary, withNotes: false }), format)).not.toContain("zebrafinch");
  });

  test("does not change with coordinates, and holds no id or home", () => {
    const there = { lat: -33.9, lon: 151.2 };
    const moved = { entries: [{ ...diary.entries[0], ...there }], conditions: [conditions(TODAY, there)] };
    const written = write(reportOf(diary), format);
    expect(write(reportOf({ ...diary, ...moved }), format)).toBe(written);
    expect(written).not.toMatch(/(entry|tag|profile)-id|Luxembourg/);
  });

  test.each(LANGUAGES)("has no gap or untranslated key in %s", (language) => {
    const days = eachDay(addDays(TODAY, -420), TODAY);
    const sources = ["measured", "forecast", "estimate"];
    const report = reportOf({
      entries: days.map((day, n) => entry(day, n % 2 ? { symptoms: { wheeze: 1 }, note: "a" } : { severity: 0 })),
      conditions: days.slice(9).map((day, n) => conditions(day, { source: { pollen: sources[n % 3] } })),
      analysis: unlocked(
        [finding("grass>6", { estimated: true }), finding("Cat")],
        Array(4).fill(finding("rain>1", { effect: -1 })),
      ),
    });
    const written = write(report, format, language);
    expect(written).not.toMatch(/NaN|undefined|Infinity|\{\{|\[object/);
    expect(wordsOf(written)).not.toMatch(/\b[a-z]{3,}[.:][a-z]{3,}|\b[a-z]+[A-Z][a-z]+/);
  });
});

describe.each(["html", "text"])("the summary as %s", (format) => {
  const entries = [entry(TODAY)];

  test("reads a one-tap diary as not recorded", () => {
    const words = read(reportOf({ entries }), format);
    for (const label of ["Medication days", "Wheeze days", "Symptoms"])
      expect(words).toMatch(new RegExp(`${label}:? not recorded`));
  });

  test("gives a finding's effect, sample sizes and grade, and the span behind it", () => {
    const analysis = unlocked(
      [finding("grass>6", { estimated: true, evidence: "hint" })],
      [finding("rain>1", { effect: -1 })],
    );
    const words = read(reportOf({ entries, analysis }), format);
    expect(words).toMatch(/High grass pollen \(> 6\)\*:? \+1\.8.*9 days.*22.*hint/i);
    expect(words).toMatch(/better days\W+Rain \(> 1 mm\):? −1\.0/);
    expect(words).toContain("1 Mar 2025 – 30 Jun 2026, 31 days");
    expect(words).toContain("* Rests on pollen typical for the season.");
  });

  test("tells too little diary from nothing standing out", () => {
    expect(read(reportOf({ entries }), format)).toContain("Too little to compare yet");
    expect(read(reportOf({ entries, analysis: unlocked([]) }), format)).toContain("Nothing stands out");
  });

  test("marks estimates, carries the disclaimer, and names no diagnosis or score", () => {
    const estimated = [conditions(TODAY, { source: { pollen: "estimate" } })];
    const words = read(reportOf({ entries, conditions: estimated }), format);
    expect(words).toContain("Pollen: seasonal estimate (1 day)");
    expect(words).toContain("Not medical advice");
    expect(words).not.toMatch(/persistent|intermittent|rhinitis|TNSS|VAS|CSMS/);
  });
});

describe("the page", () => {
  test.each(['<img src=x onerror="go()">', "</td></table><!--", "&lt;b&gt; $& {{day}}", "$t(title)"])(
    "shows %s as text",
    (text) => {
      const page = (words) =>
        write(
          reportOf({
            entries: [entry(TODAY, { note: words, triggerTags: ["t"] })],
            tags: [{ id: "t", label: words }],
            analysis: unlocked([finding(words)]),
          }),
          "html",
        );
      const elements = (html) => html.match(/<\/?[!\w]+/g);
      expect(elements(page(text))).toEqual(elements(page("plain")));
      // Among the suspected triggers, as a finding, and as the entry's tag and note.
      expect(wordsOf(page(text)).split(text)).toHaveLength(5);
    },
  );

  test("draws a day logged as 0, and nothing for a day without an entry", () => {
    const entries = [entry("2026-06-20", { severity: 4 }), entry("2026-06-25", { severity: 0 })];
    const [chart] = write(reportOf({ entries }), "html").match(/<svg role.*?<\/svg>/s);
    const bars = (style) => chart.match(new RegExp(`class="${style}" d="([^"]*)"`))[1].match(/M/g).length;
    expect([bars("ink"), bars("zero")]).toEqual([1, 1]);
  });

  test("lists on page two the findings that page one has no room for", () => {
    const analysis = unlocked(["A", "B", "C", "D", "E", "F"].map((name) => finding(name)));
    const [first, second] = pagesOf(write(reportOf({ entries: [entry(TODAY)], analysis }), "html")).map(wordsOf);
    expect(first).toContain("2 more on page 2.");
    expect(second).toMatch(/E \(tag\).*F \(tag\)/);
  });

  test("adds months for a long period, and a daily chart of each year where page one shows weeks", () => {
    const words = (from) => wordsOf(write(reportOf({ entries: [entry(from), entry(TODAY)] }), "html"));
    expect(words("2026-06-01")).not.toContain("Month by month");
    expect(words("2026-04-02")).toContain("Month by month");
    expect(words("2026-04-02")).not.toContain("Each year");
    expect(words("2016-07-01")).toMatch(/week by week.*Each year, day by day.* 2016 .* 2026 .*Month by month/);
  });
});

test("the text of ten years fits in a message", () => {
  const entries = eachDay("2016-07-01", TODAY).map((day) => entry(day, { symptoms: { sneezing: 1, cough: 2 } }));
  const analysis = unlocked(Array(30).fill(finding("grass>6")));
  expect(write(reportOf({ entries, analysis }), "text").length).toBeLessThan(2000);
});

test("a file is named after its period", () => {
  expect(fileNameOf(reportWording("de"), { from: "2026-04-02", to: TODAY })).toBe(
    "allergiebericht_2026-04-02_2026-06-30",
  );
});
