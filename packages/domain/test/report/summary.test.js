import { describe, expect, test } from "vitest";
import { reportWording } from "../../../locales/src/report";
import { addDays, eachDay, SYMPTOMS } from "../../src";
import { runThrough } from "../../src/analysis";
import { mentionsOf, REPORT_FORMATS } from "../../src/report";
import { conditions, daily, entry, finding, logged, medicine, profile, read, reportOf, TODAY, write } from "./examples";

const tags = [
  { id: "private", label: "Therapy" },
  { id: "cat", label: "Cat" },
];

/** September has a private tag on its bad days; from October the cat is tested, and is what makes days bad. */
const autumn = {
  today: "2027-01-31",
  tags,
  entries: eachDay("2026-09-01", "2027-01-31").map((day, n) => {
    const met = n % 4 === 0;
    if (day < "2026-10-01") return entry(day, { severity: met ? 5 : n % 2, triggerTags: met ? ["private"] : [] });
    return entry(day, {
      severity: (met ? 3 : 0) + (n % 3 ? 0 : 1),
      triggerTags: met ? ["cat"] : [],
      tagAnswers: { cat: met },
    });
  }),
};
const fromOctober = { from: "2026-10-01", to: "2027-01-31" };

describe.each(["html", "text"])("the summary as %s", (format) => {
  const wordsFor = (diary, language) => read(reportOf(diary), format, language).replaceAll(":", "");

  test("says how often, how bad and what suffered, each against its days", () => {
    const entries = [
      ...logged("2026-06-03", "2026-06-12", { severity: 4, medicines: ["m"], impact: ["sleep", "work"] }),
      ...logged("2026-06-13", "2026-06-16", { severity: 2, medication: true, impact: ["sleep"] }),
      ...logged("2026-06-17", "2026-06-23", { severity: 0, medication: false, impact: [] }),
      ...logged("2026-06-24", TODAY, { severity: 1 }),
    ];
    const words = wordsFor({ entries, medicines: [medicine("m", "antihistamine", "Cetirizine")] });
    expect(words).toContain(
      "How often Symptoms on 21 of 28 days, or 5.3 a week. Weeks running with 4+ symptom days 2 (3 Jun – 16 Jun 2026). " +
        "How bad Mean severity 2.0 (28 days). Severity 3 or more on 10 of 28 days. Worst 4 of 5. " +
        "Daily life affected Sleep at least 14 of 28 logged days. Work or school at least 10. ",
    );
    expect(words).toMatch(
      /As-needed medicine On at least 14 of 28 logged days\W+Cetirizine \(Antihistamine\) ≥ 10 days/,
    );
  });

  test.each([
    [24, "at least 24 of 90 days, or at least 1.8 a week"],
    [12, "at least 12 of 90 days, or at least 0.9 a week"],
  ])("counts %i symptom days against all 90, and rounds the minimum down", (count, often) => {
    const words = wordsFor({ entries: logged(addDays(TODAY, 1 - count), TODAY, { severity: 3 }), days: 90 });
    expect(words).toContain(often);
    expect(words).toContain(`Severity 3 or more on at least ${count} of 90 days.`);
  });

  test("has no line for what was not recorded", () => {
    const words = wordsFor({ entries: logged("2026-06-01", "2026-06-03", { note: "took two cetirizine" }), days: 90 });
    expect(words).not.toMatch(/Daily life|medicine|Wheeze|Treatments|Cold or flu|Weeks running|No week|not recorded/);
  });

  test("counts what is only ever ticked against the days logged, and tells absent from not rated", () => {
    const entries = [
      ...logged("2026-05-01", "2026-05-04", { symptoms: { wheeze: 1, sneezing: 2, cough: 0 }, impact: ["sleep"] }),
      ...logged("2026-05-05", TODAY),
    ];
    const words = wordsFor({ entries });
    expect(words).toMatch(
      /Sleep at least 4 of 61 logged days\. Wheeze On at least 4 of 61 logged days.*Sneezing ≥ 4 days \(2\.0\)/,
    );
    expect(words).toContain("Absent whenever rated Cough (4 days).");
    expect(words).not.toMatch(/4 of 4|Skin itch/);
  });

  test("counts a bad day despite medicine only for a daily one in its course", () => {
    const day = (date, id) => [
      entry(`${date}T08:00:00+02:00`, { severity: 4, medication: false }),
      entry(`${date}T22:00:00+02:00`, { medicines: [id] }),
    ];
    const medicines = [medicine("tablet", "antihistamine"), daily("spray", "nasalSteroid", "2026-06-20")];
    const before = [...day("2026-06-10", "spray"), ...day("2026-06-21", "tablet"), entry("2026-06-22")];
    expect(wordsFor({ entries: before, medicines })).not.toContain("On daily medicine");
    expect(wordsFor({ entries: [...before, ...day("2026-06-23", "spray")], medicines })).toContain(
      "Severity 3 or more despite it on 1 of 3 logged days in its course.",
    );
  });

  test("gives a daily medicine its start, the days that say and its longest known break, apart from as-needed days", () => {
    const entries = [
      ...logged("2026-06-01", "2026-06-02", { medicines: ["Spray"] }),
      ...logged("2026-06-11", "2026-06-20", { medicines: ["Spray"] }),
      ...logged("2026-06-21", "2026-06-23", { medication: false }),
      entry("2026-06-24", { medication: true }),
      ...logged("2026-06-25", "2026-06-26", { medicines: ["Tablet"] }),
    ];
    const medicines = [daily("Spray", "nasalSteroid", "2026-06-11"), medicine("Tablet", "antihistamine")];
    const words = wordsFor({ entries, medicines });
    expect(words).toMatch(/Spray\W+Steroid nasal spray\W+since 11 Jun 2026/);
    expect(words).toContain("Taken on 10 days, missed on 5; not noted on 5. Longest known break 3 days.");
    expect(words).toMatch(/Not clear/);
    expect(words).toContain("A verdict takes 14 logged days before its start.");
    expect(words).toContain("As-needed medicine On at least 4 of 18 logged days.");
  });

  test("counts colds apart, except for wheeze and what is taken for it", () => {
    const entries = [
      ...logged("2026-06-01", "2026-06-20", { severity: 1 }),
      ...logged("2026-06-21", "2026-06-25", { severity: 5, ill: true, symptoms: { wheeze: 2 }, medicines: ["r", "s"] }),
    ];
    const words = wordsFor({ entries, medicines: [medicine("r", "reliever"), medicine("s", "oralSteroid")] });
    expect(words).toContain("Mean severity 1.0 (20 days). Worst 1 of 5.");
    expect(words).toContain(
      "Wheeze On at least 5 of 25 logged days. Reliever inhaler at least 5. Steroid tablets at least 5. " +
        "Steroid courses 1 (21 Jun – 25 Jun 2026).",
    );
    expect(words).toContain(
      "Cold or flu 5 days, left out of the symptom figures and the findings. Mean severity 5.0. Logged days without 20.",
    );
    expect(words).toContain("(Reliever inhaler) 5 days with a cold");
  });

  test("names CSMS only for three days that hold all of it, with their number", () => {
    const symptoms = Object.fromEntries(SYMPTOMS.map((code) => [code, 2]));
    const partial = logged("2026-06-01", "2026-06-20", { symptoms });
    const complete = (from) => [...partial, ...logged(from, TODAY, { symptoms, medication: false })];
    expect(wordsFor({ entries: complete("2026-06-29") })).not.toContain("CSMS");
    expect(wordsFor({ entries: complete("2026-06-26") })).toContain("Mean CSMS 2.0 of 6 (5 days)");
  });

  test("opens with the same dates of the year before beside these", () => {
    const entries = [...logged("2025-06-07", "2025-06-21", { severity: 4 }), ...logged("2026-06-01", TODAY)];
    expect(wordsFor({ entries, days: 30, wholeDiary: true })).toMatch(
      /7 Jun – 21 Jun 2025\W+7 Jun – 21 Jun 2026\W+Mean severity \(0–5\) 4\.0\W+2\.0\W+Days at severity 3 or more 15\W+0.*How often/,
    );
  });

  test("sets last year's reliever days beside this year's, where none was noted", () => {
    const entries = [
      ...logged("2025-06-01", TODAY.replace("2026", "2025"), { medicines: ["r"] }),
      ...logged("2026-06-01", TODAY),
    ];
    const words = wordsFor({ entries, medicines: [medicine("r", "reliever")], days: 30, wholeDiary: true });
    expect(words).toMatch(/Reliever inhaler days 30\W+none noted/);
  });

  test("keeps a right-to-left name apart from its count", () => {
    const words = wordsFor({
      entries: [entry(TODAY, { triggerTags: ["t"], medicines: ["m"] })],
      tags: [{ id: "t", label: "חתול" }],
      medicines: [medicine("m", "other", "دواء 10")],
    });
    expect(words).toContain("\u2068חתול\u2069 (1)");
    expect(words).toContain("\u2068دواء 10\u2069 (Other) 1");
  });

  test("gives a finding's figures so that they add up, with its days and grade", () => {
    const analysis = {
      findings: [finding("grass>6", { estimated: true, evidence: "hint", meanWith: 3.86, meanWithout: 1.34 })],
      maskedFindings: [finding("tree>3", { mask: { days: "apart", from: finding("grass>3") } })],
      betterDays: [finding("rain>1", { effect: -1, meanWith: 1, meanWithout: 2 })],
    };
    const words = wordsFor({ entries: [entry(TODAY)], analysis });
    expect(words).toMatch(/The usual grass season\* \+2\.6\D+3\.9\D+9 days\D+1\.3\D+22 days\W+Hint/);
    expect(words).toMatch(
      /Raised tree pollen \(> 3\).*Likely\W+Leaves out the days with raised grass pollen\..*usual grass/,
    );
    expect(words).toMatch(/better days\W+Rain \(> 1 mm\) −1\.0/);
    expect(words).toContain("* Rests on pollen typical for the season.");
  });

  test("tells too little diary, nothing to compare and nothing standing out apart", () => {
    const days = eachDay(addDays(TODAY, -59), TODAY);
    const entries = days.map((day, n) => entry(day, { severity: 1 + (n % 2) }));
    const grass = days.map((day, n) => conditions(day, { pollen: { grass: n % 4 < 2 ? 8 : 1 } }));
    expect(wordsFor({ entries, days: 7 })).toContain("Too short to compare");
    expect(wordsFor({ entries, days: 14 })).toContain("findings need more than 14 days");
    expect(wordsFor({ entries, days: 15 })).not.toContain("findings need");
    expect(wordsFor({ entries: [entries[0], entries[59]] })).toContain("Too few entries to compare");
    expect(wordsFor({ entries })).toMatch(/Nothing could be compared.*Grass No data.*Dust mite No data/);
    expect(wordsFor({ entries, conditions: grass })).toMatch(
      /No factor that could be compared \(1\).*Grass No sign.*Dust mite No data/,
    );
  });

  test("takes findings from the period, or from the whole diary when that is chosen, and says which", () => {
    expect(wordsFor({ ...autumn, days: fromOctober })).toMatch(/This period, 123 days logged.*Cat \(tested tag\)/);
    expect(wordsFor({ ...autumn, days: fromOctober, wholeDiary: true })).toMatch(
      /Whole diary, 1 Sept 2026 – 31 Jan 2027, 153 days.*Therapy \(untested tag\)/,
    );
  });

  test("gives a test's result with its answers, and says nothing of tests once the tested tag is left out", () => {
    expect(wordsFor(autumn)).toMatch(/Tags tested daily\W+Cat \w+\. Days answered 31 yes, 92 no\./);
    expect(wordsFor({ ...autumn, leftOutTags: ["cat"] })).not.toMatch(/\btested/);
  });

  test("gives a tag that its test backs the figures of the answered days, not those of ticks on bad days", () => {
    const ticked = eachDay("2026-01-01", "2026-03-31").map((day, n) =>
      entry(day, n % 3 ? { severity: 1 } : { severity: 5, triggerTags: ["cat"] }),
    );
    const answered = eachDay("2026-04-02", "2026-06-30").map((day, n) => {
      const cat = n % 3 === 0;
      return entry(day, { severity: cat ? 3 : 1, triggerTags: cat ? ["cat"] : [], tagAnswers: { cat } });
    });
    expect(wordsFor({ entries: [...ticked, ...answered], tags: autumn.tags, days: "all" })).toMatch(
      /Cat \(tested tag\)\D+2\.0\D+3\.0\D+30 days\D+1\.0\D+60 days/,
    );
  });

  test("says so where a remedy's means are those of the same dates in two years", () => {
    const remedies = [{ id: "a", label: "Covers", from: "2026-01-10", until: null }];
    const entries = eachDay("2025-01-01", TODAY).map((day) =>
      entry(day, { severity: /-0[45]-/.test(day) ? (day < "2026" ? 5 : 3) : 0 }),
    );
    expect(wordsFor({ entries, remedies, days: "all" })).toMatch(
      /Mean severity 5\.0 before, 3\.0 with it, on the same dates \(61 days\)/,
    );
  });

  test("judges a remedy only with the whole diary, and names none that was not in use during the period", () => {
    const remedies = [
      { id: "a", label: "Covers", from: "2026-04-01", until: null },
      { id: "b", label: "Acupuncture", from: "2026-02-01", until: "2026-02-20" },
    ];
    const entries = [
      ...logged("2026-01-01", "2026-03-31", { severity: 4 }),
      ...logged("2026-04-01", TODAY, { severity: 1 }),
    ];
    const words = wordsFor({ entries, remedies, days: 30, wholeDiary: true });
    expect(words).toMatch(/Covers\W+Remedy\W+since 1 Apr 2026.*Mean severity 4\.0 before, 1\.0 with it/);
    expect(words).toMatch(/Helped|Not clear/);
    expect(words).not.toMatch(/Too early|Acupuncture/);
    const alone = wordsFor({ entries, remedies, days: 30 });
    expect(alone).toMatch(/Covers\W+Remedy\W+throughout/);
    expect(alone).not.toMatch(/Helped|Not clear|Verdicts|Apr/);
  });

  test("holds the person's question on one line", () => {
    const report = { ...reportOf({ entries: [entry(TODAY)] }), question: "Is it\nthe cat?" };
    expect(read(report, format)).toMatch(/My question:? Is it the cat\?/);
    expect(read({ ...report, question: " " }, format)).not.toContain("My question");
  });

  test("marks estimates, carries the disclaimer, and names no diagnosis", () => {
    const words = wordsFor({
      entries: [entry(TODAY)],
      conditions: [conditions(TODAY, { source: { pollen: "estimate" } })],
    });
    expect(words).toContain("Pollen seasonal estimate (1 day)");
    expect(words).toContain("Not medical advice");
    expect(words).not.toMatch(/persistent|intermittent|rhinitis|TNSS|VAS/);
  });
});

describe.each(REPORT_FORMATS)("a private tag in %s", (format) => {
  test("is absent from a period that it was not used in, even while it is being tested", () => {
    const testing = { ...profile, tagTest: { tagId: "private", since: "2026-09-01" } };
    expect(write(reportOf({ ...autumn, profile: testing, days: fromOctober }), format)).not.toContain("Therapy");
  });

  test.each([
    ["private", "Therapy", "Cat"],
    ["cat", "Cat", "Therapy"],
  ])("is absent once %s is left out", (id, label, other) => {
    const written = write(reportOf({ ...autumn, leftOutTags: [id] }), format);
    expect(written).not.toContain(label);
    expect(written).toContain(other);
    expect(written).not.toMatch(/tags were|left out/);
  });
});

describe("a tag that is left out", () => {
  const mentions = (format, label, { question, note = "", remedy = "Covers", withNotes = true }) => {
    const entries = [entry("2026-06-20", { note }), ...logged("2026-06-28", TODAY, { note: "fine" })];
    const remedies = [{ id: "r", label: remedy, from: TODAY, until: null }];
    const report = reportOf({ entries, remedies, tags: [{ id: "t", label }], leftOutTags: ["t"], withNotes });
    return runThrough(mentionsOf({ ...report, question }, format, [reportWording("en")]));
  };

  test("is pointed out where a note, a remedy or the question names it", () => {
    expect(
      mentions("html", "Therapy", { note: "After THERAPY", remedy: "Group therapy", question: "therapy?" }),
    ).toEqual([{ tag: "Therapy", notes: ["2026-06-20"], treatments: ["Group therapy"], inQuestion: true }]);
    for (const [label, note] of [
      ["Cat", "two cats"],
      ["Katze", "Hauskatzen"],
      ["Кошка", "у кошки"],
    ])
      expect(mentions("csv", label, { note }), label).toHaveLength(1);
  });

  test("is not pointed out in another word, or in words that the file does not hold", () => {
    expect(mentions("html", "Cat", { note: "no medication" })).toEqual([]);
    expect(mentions("html", "Cat", { note: "cat", withNotes: false })).toEqual([]);
    expect(mentions("text", "Cat", { note: "cat" })).toEqual([]);
    expect(mentions("csv", "Cat", { question: "cat" })).toEqual([]);
  });
});

describe("the text", () => {
  test("holds every finding", () => {
    const findings = Array.from({ length: 12 }, (_, n) => finding(`Tag ${n}`));
    const text = write(reportOf({ entries: [entry(TODAY)], analysis: { findings } }), "text");
    for (const { factor } of findings) expect(text).toContain(`• ${factor} (untested tag)`);
  });

  test("leaves each language's words as they are written", () => {
    const report = reportOf({
      entries: [entry(TODAY)],
      analysis: { findings: [finding("Cat", { evidence: "hint" }), finding("Hay", { evidence: "strong" })] },
    });
    expect(write(report, "text", "de")).toMatch(/\(22 Tage\)\. Gut belegt\..*0\sKeine/s);
    expect(write(report, "text", "es")).toContain("(22 días). Sólido.");
  });
});
