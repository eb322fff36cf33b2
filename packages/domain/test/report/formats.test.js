import { describe, expect, test } from "vitest";
import { reportWording } from "../../../locales/src/report";
import { addDays, eachDay, LANGUAGES, SYMPTOMS } from "../../src";
import { runThrough } from "../../src/analysis";
import { fileNameOf, renderReport, REPORT_FORMATS } from "../../src/report";
import { entriesSection } from "../../src/report/html/entries-section";
import { CONTENT_HEIGHT, HEADING_HEIGHT } from "../../src/report/html/styles";
import { conditions, entry, finding, medicine, pagesOf, reportOf, TODAY, wordsOf, write } from "./examples";

describe.each(REPORT_FORMATS)("%s", (format) => {
  const diary = {
    entries: [entry(TODAY, { note: "zebrafinch", triggerTags: ["tag-id"], lat: 38.7, lon: -9.1 })],
    tags: [{ id: "tag-id", label: "Cat" }],
    conditions: [conditions(TODAY, { lat: 38.7, lon: -9.1 })],
    analysis: { findings: [finding("Cat", { tagId: "tag-id" })] },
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
    const symptoms = Object.fromEntries(SYMPTOMS.map((code) => [code, 1]));
    const details = { symptoms, note: "a", medicines: ["m"], impact: ["work"], tagAnswers: { t: false } };
    const report = reportOf({
      entries: days.map((day, n) => entry(day, n % 2 ? details : { severity: 0 })),
      tags: [{ id: "t", label: "Cat" }],
      medicines: [{ ...medicine("m", "reliever"), courses: [{ from: null, until: null }] }],
      remedies: [{ id: "r", label: "Covers", from: "2026-06-01", until: null }],
      conditions: days.slice(9).map((day, n) => conditions(day, { source: { pollen: sources[n % 3] } })),
      analysis: {
        findings: [finding("grass>6", { estimated: true }), finding("Cat")],
        betterDays: Array(9).fill(finding("rain>1", { effect: -1 })),
      },
    });
    const written = write(report, format, language);
    expect(written).not.toMatch(/NaN|undefined|Infinity|\{\{|\[object|\*\*/);
    expect(wordsOf(written)).not.toMatch(/\b[a-z]{3,}[.:][a-z]{3,}|\b[a-z]+[A-Z][a-z]+/);
  });
});

describe("the page", () => {
  test.each(['<img src=x onerror="go()">', "</td></table><!--", "&lt;b&gt; $& {{day}}", "$t(title)"])(
    "shows %s as text",
    (text) => {
      const page = (words) =>
        write(
          {
            ...reportOf({
              entries: [entry(TODAY, { note: words, triggerTags: ["t"], medicines: ["m"] })],
              tags: [{ id: "t", label: words }],
              medicines: [medicine("m", "other", words)],
              remedies: [{ id: "r", label: words, from: TODAY, until: null }],
              analysis: { findings: [finding(words)] },
            }),
            question: words,
          },
          "html",
        );
      const elements = (html) => html.match(/<\/?[!\w]+/g);
      expect(elements(page(text))).toEqual(elements(page("plain")));
      // The question, the remedy, the medicine, a finding, a ticked tag, and the entry's medicine, tag and note.
      expect(wordsOf(page(text).replace(/<svg role.*?<\/svg>/gs, "")).split(text)).toHaveLength(9);
    },
  );

  test("draws a day logged as 0, and nothing for a day without an entry", () => {
    const entries = [entry("2026-06-20", { severity: 4 }), entry("2026-06-25", { severity: 0 })];
    const [chart] = write(reportOf({ entries }), "html").match(/<svg role.*?<\/svg>/s);
    const bars = (style) => chart.match(new RegExp(`class="${style}" d="([^"]*)"`))[1].match(/M/g).length;
    expect([bars("ink"), bars("zero")]).toEqual([1, 1]);
  });

  test("lists on page two the findings that page one has no room for, and page one alone says that it left them out", () => {
    const findings = [..."ABCDEFGHIJ"].map((name) => finding(name));
    const report = reportOf({ entries: [entry(TODAY)], analysis: { findings } });
    const [first, second] = pagesOf(write(report, "html")).map(wordsOf);
    expect(first).toContain("More on the next pages: findings (2).");
    expect(second).toMatch(/I \(untested tag\).*J \(untested tag\)/);

    const alone = pagesOf(write({ ...report, pages: "first" }, "html")).map(wordsOf);
    expect(alone).toEqual([expect.stringMatching(/No room on this page for more: findings \(2\).*Page 1 of 1/)]);
  });

  test("ends before the entries unless they are wanted", () => {
    const report = reportOf({ entries: [entry("2026-04-02"), entry(TODAY)] });
    const words = (pages) => wordsOf(write({ ...report, pages }, "html"));
    expect(words("entries")).toContain("Entries (2)");
    expect(words("summary")).toContain("Month by month");
    expect(words("summary")).not.toContain("Entries (2)");
  });

  test("gives an entry that is longer than a page several rows, and loses none of its words", () => {
    const medicines = Array.from({ length: 40 }, (_, n) => medicine(`m${n}`, "other", `${"W".repeat(37)} ${n}.`));
    const entries = [entry(TODAY, { medicines: medicines.map(({ id }) => id), note: "🤧".repeat(280) })];
    const report = reportOf({ entries, medicines });
    const { rows, frame, frameHeight } = runThrough(entriesSection(report, reportWording("en")));
    for (const { height } of rows) expect(height).toBeLessThan(CONTENT_HEIGHT - frameHeight - HEADING_HEIGHT);
    const { html } = frame(rows.map((row) => row.draw()));
    for (const words of [entries[0].note, ...medicines.map(({ name }) => name)]) expect(html).toContain(words);
  });

  test("draws no lane for what was not recorded, or for an estimate of an allergen that was not stated", () => {
    const lanes = (pollen) => {
      const days = [conditions(TODAY, { pollen: { grass: 5, tree: 5 }, source: { pollen } })];
      return wordsOf(
        write(reportOf({ entries: [entry(TODAY)], conditions: days }), "html").match(/<svg role.*?<\/svg>/s)[0],
      );
    };
    expect(lanes("estimate")).toContain("Grass pollen");
    expect(lanes("estimate")).not.toMatch(/Tree|Dust mite|Wheeze|medicine|not recorded/);
    expect(lanes("measured")).toContain("Tree pollen");
  });

  test("writes dates, times and thresholds as the phone does, while the CSV stays metric", () => {
    const entries = [entry(`${TODAY}T20:00:00+02:00`)];
    const report = reportOf({
      entries,
      conditions: [conditions(TODAY, { tempMaxC: 30 })],
      analysis: { findings: [finding("temp>25")] },
    });
    const written = (format) => renderReport(report, format, reportWording("en", "en-US", "us"), false);
    expect(wordsOf(written("html"))).toMatch(/Jun 30, 2026.*Heat \(> 77 °F\).*8:00 PM/);
    expect(wordsOf(written("text"))).toMatch(/Jun 30, 2026.*Heat \(> 77 °F\)/);
    expect(written("csv")).toMatch(/\(°C\).*\r\n2026-06-30,20:00,.*,30,/);
  });

  test("adds months for a long period, and a daily chart of each year where page one shows weeks", () => {
    const words = (from) => wordsOf(write(reportOf({ entries: [entry(from), entry(TODAY)] }), "html"));
    expect(words("2026-06-01")).not.toContain("Month by month");
    expect(words("2026-04-02")).toContain("Month by month");
    expect(words("2026-04-02")).not.toContain("Each year");
    expect(words("2016-07-01")).toMatch(/Week by week.*Each year, day by day.* 2016 .* 2026 .*Month by month/);
  });
});

test("the text of ten years fits in a message", () => {
  const entries = eachDay("2016-07-01", TODAY).map((day) => entry(day, { symptoms: { sneezing: 1, cough: 2 } }));
  const analysis = { findings: Array(10).fill(finding("grass>6")) };
  expect(write(reportOf({ entries, analysis }), "text").length).toBeLessThan(4096);
});

test("a file is named after its period", () => {
  expect(fileNameOf(reportWording("de"), { from: "2026-04-02", to: TODAY })).toBe(
    "allergiebericht_2026-04-02_2026-06-30",
  );
});
