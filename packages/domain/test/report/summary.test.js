import { describe, expect, test } from "vitest";
import { addDays, eachDay, SYMPTOMS } from "../../src";
import { REPORT_FORMATS } from "../../src/report";
import { conditions, entry, finding, logged, medicine, profile, read, reportOf, TODAY, write } from "./examples";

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

  test("opens with how often, how much and despite what, each with its days", () => {
    const entries = [
      ...logged("2026-06-03", "2026-06-12", { severity: 4, medicines: ["m"], impact: ["sleep", "work"] }),
      ...logged("2026-06-13", "2026-06-16", { severity: 2, medication: true, impact: ["sleep"] }),
      ...logged("2026-06-17", "2026-06-23", { severity: 0, medication: false, impact: [] }),
      ...logged("2026-06-24", TODAY, { severity: 1 }),
    ];
    const words = wordsFor({ entries, medicines: [medicine("m", "antihistamine", "Cetirizine")] });
    expect(words).toContain(
      "How often Symptoms on 5.3 days a week. Longest run of 4+ days a week 2 weeks. " +
        "Weeks logged well enough to count 4 of 4. Run 3 Jun – 16 Jun 2026. " +
        "How much Sleep suffered on 14 of 21 days recorded, work or school on 10, activities on 0. " +
        "Days with any of these 14; with none 7; logged without saying 7. " +
        "Despite what Severity 3 or more on 10 of 14 days with medicine. " +
        "Days with medicine 14; without 7; logged without saying 7. With an unnamed medicine 4.",
    );
    expect(words).toMatch(/Cetirizine \(?Antihistamine\)? 10/);
  });

  test("gives no days a week for three taps in 90 days, and reads the rest as not recorded", () => {
    const words = wordsFor({ entries: logged("2026-06-01", "2026-06-03"), days: 90 });
    expect(words).toContain("Symptoms on 3 of 3 days logged. Too few to give days a week.");
    expect(words).toContain("Weeks logged well enough to count 0 of 12.");
    expect(words).not.toContain("Longest run");
    for (const label of ["Days affected", "Medication days", "Wheeze days", "Symptoms"])
      expect(words).toContain(`${label} not recorded`);
  });

  test("rounds a minimum down", () => {
    const entries = logged("2026-06-10", TODAY).filter((_, n) => n !== 5);
    expect(wordsFor({ entries })).toMatch(/at least 6\.6 days a week.*Days logged in them 20 of 21/);
  });

  test("says nothing of wheeze for someone who rated only other symptoms, or of medicine for a note", () => {
    const entries = logged("2026-05-28", TODAY, { symptoms: { sneezing: 2 }, note: "took two cetirizine" });
    expect(wordsFor({ entries })).toMatch(/Whether medicine was taken was not recorded.*Wheeze days not recorded/);
  });

  test("names CSMS only for days that hold all of it, with their number", () => {
    const symptoms = Object.fromEntries(SYMPTOMS.map((code) => [code, 2]));
    const partial = logged("2026-06-01", "2026-06-20", { symptoms });
    const complete = (from) => [...partial, ...logged(from, TODAY, { symptoms, medication: false })];
    expect(wordsFor({ entries: partial })).not.toContain("CSMS");
    expect(wordsFor({ entries: complete("2026-06-29") })).toContain("Mean CSMS (0–6) too few (2 days)");
    expect(wordsFor({ entries: complete("2026-06-26") })).toContain("Mean CSMS (0–6) 2.0 (5 days)");
  });

  test("sets the same weeks of the year before beside these", () => {
    const entries = [...logged("2025-06-10", "2025-06-21", { severity: 4 }), ...logged("2026-06-01", TODAY)];
    expect(wordsFor({ entries, days: 30 })).toMatch(/A year before.*4\.0 \(12 days\)/);
  });

  test("gives a finding's figures so that they add up, with its days and grade", () => {
    const analysis = {
      findings: [finding("grass>6", { estimated: true, evidence: "hint", meanWith: 3.86, meanWithout: 1.34 })],
      maskedFindings: [finding("tree>3", { mask: { days: "apart", from: finding("grass>3") } })],
      betterDays: [finding("rain>1", { effect: -1, meanWith: 1, meanWithout: 2 })],
    };
    const words = wordsFor({ entries: [entry(TODAY)], analysis });
    expect(words).toMatch(/The usual grass season \(> 6\)\* \+2\.6\D+3\.9\D+9 days\D+1\.3\D+22 days\W+Hint/);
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
    expect(wordsFor({ entries, days: 7 })).toContain("Too little to compare");
    expect(wordsFor({ entries })).toMatch(/Nothing could be compared.*Grass No data.*Dust mite No data/);
    expect(wordsFor({ entries, conditions: grass })).toMatch(
      /No factor that could be compared \(1\).*Grass No sign.*Dust mite No data/,
    );
  });

  test("takes findings from the period, or from the whole diary when that is chosen, and says which", () => {
    expect(wordsFor({ ...autumn, days: fromOctober })).toMatch(/This period, 123 days logged.*Cat \(tested tag\)/);
    expect(wordsFor({ ...autumn, days: fromOctober, wholeDiaryFindings: true })).toMatch(
      /Whole diary, 1 Sept 2026 – 31 Jan 2027, 153 days.*Therapy \(untested tag\)/,
    );
  });

  test("gives a test's result with its answers, or says that no tag was tested", () => {
    expect(wordsFor(autumn)).toMatch(/Tags tested daily\W+Cat Backed\. Days answered 31 yes, 92 no\./);
    expect(wordsFor({ ...autumn, days: { from: "2026-09-01", to: "2026-09-30" } })).toContain("None was tested.");
  });

  test("judges a remedy by the whole diary, and names none that was not in use during the period", () => {
    const remedies = [
      { id: "a", label: "Covers", from: "2026-04-01", until: null },
      { id: "b", label: "Acupuncture", from: "2026-02-01", until: "2026-02-20" },
    ];
    const entries = [
      ...logged("2026-01-01", "2026-03-31", { severity: 4 }),
      ...logged("2026-04-01", TODAY, { severity: 1 }),
    ];
    const words = wordsFor({ entries, remedies, days: 30 });
    expect(words).toMatch(
      /Covers \(since 1 Apr 2026\) [\w ]+\. Mean severity 4\.0 \(90 days\) before, 1\.0 \(91 days\) with it/,
    );
    expect(words).not.toMatch(/Too early|Acupuncture/);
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
    expect(written.includes("Some tags were left out")).toBe(format !== "csv");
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
    expect(write(report, "text", "de")).toMatch(/Keine \(0\).*\. Hinweis\./s);
    expect(write(report, "text", "es")).toContain("(22 días). Sólido.");
  });
});
