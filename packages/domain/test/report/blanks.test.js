import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, IMPACTS, SYMPTOMS } from "../../src";
import { daily, entry, medicine, read, reportOf, TODAY } from "./examples";

const DAYS = 45;
const medicines = [
  medicine("tablet", "antihistamine"),
  medicine("puffer", "reliever"),
  medicine("steroid", "oralSteroid"),
  daily("spray", "nasalSteroid", addDays(TODAY, -25), addDays(TODAY, -5)),
];

const fullDay = fc.record({
  severity: fc.nat(5),
  symptoms: fc.record(Object.fromEntries(SYMPTOMS.map((code) => [code, fc.constantFrom(0, 0, 0, 1, 3)]))),
  medicines: fc.subarray(medicines.map(({ id }) => id)),
  impact: fc.subarray([...IMPACTS]),
  ill: fc.nat(9).map((chance) => chance === 0),
});

/** Each takes one thing out of a day. A cold that is not marked is a day of allergy to any reader, so its mark stays. */
const BLANKS = {
  impact: (day) => ({ ...day, impact: null }),
  names: (day) => ({ ...day, medicines: [] }),
  medication: (day) => ({ ...day, medication: null, medicines: [] }),
  ill: (day) => ({ ...day, ill: day.ill || null }),
  symptoms: (day) => ({ ...day, symptoms: {} }),
  zeros: (day) => ({
    ...day,
    symptoms: Object.fromEntries(Object.entries(day.symptoms).filter(([, rating]) => rating)),
  }),
  wheeze: (day) => ({
    ...day,
    symptoms: Object.fromEntries(Object.entries(day.symptoms).filter(([code]) => code !== "wheeze")),
  }),
};

const blankedDay = fc.tuple(fullDay, fc.subarray(Object.values(BLANKS)), fc.nat(9));
const diaries = fc.array(blankedDay, { minLength: DAYS, maxLength: DAYS });

/** The report of the full diary, and of the same one with blank fields and `tenths` of its days gone. */
function reportsOf(days, tenths) {
  const dated = days.map(([day, blanks, lot], back) => {
    // A severity of 0 is itself the person's "no symptoms", so no rating contradicts it.
    const symptoms = day.severity > 0 ? day.symptoms : Object.fromEntries(SYMPTOMS.map((code) => [code, 0]));
    const full = { ...day, symptoms, medication: day.medicines.length > 0 };
    const blanked = blanks.reduce((left, blank) => blank(left), full);
    return [full, lot >= tenths && blanked].map((fields) => (fields ? entry(addDays(TODAY, -back), fields) : []));
  });
  return [0, 1].map((which) => reportOf({ entries: dated.flatMap((pair) => pair[which]), medicines, days: DAYS }));
}

/** Every count that a report can print, by name. */
function countsOf({ figures, treatments }) {
  const inside = (value, path) =>
    "said" in value
      ? [[path, value]]
      : Object.entries(value).flatMap(([key, inner]) =>
          inner && typeof inner === "object" ? inside(inner, `${path}.${key}`) : [],
        );
  return new Map([
    ...inside(figures, "figures"),
    ["despite", treatments.badDespite],
    ...treatments.asNeeded.map(({ medicine, count }) => [`as needed: ${medicine.id}`, count]),
    ...treatments.regular.map(({ name, taken }) => [`taken: ${name}`, taken]),
  ]);
}

/** The figure that follows each of the text's leading words, with whether it is given as a minimum. */
const STATEMENTS = [
  "Symptoms on",
  "days, or",
  "symptom days:",
  "Severity 3 or more on",
  "Sleep:",
  "Work or school:",
  "Activities:",
  "despite it on",
  "Wheeze: On",
  "Reliever inhaler:(?: On)?",
  "Steroid tablets:(?: On)?",
  "As-needed medicine: On",
  "\\(Antihistamine\\)",
  "Sneezing",
  "Longest known break:",
].map((lead) => new RegExp(`${lead} (at least |≥ )?([\\d.]*\\d)`));

test("with any days and fields blank, every minimum is true of the full diary, and no figure rises", () => {
  fc.assert(
    fc.property(diaries, fc.nat(8), (days, tenths) => {
      const [full, blanked] = reportsOf(days, tenths);
      fc.pre(blanked !== null);
      const before = countsOf(full);
      for (const [name, { days: yes, said }] of countsOf(blanked)) {
        const whole = before.get(name);
        expect(yes, name).toBeLessThanOrEqual(whole.days);
        expect(said - yes, `${name}: no`).toBeLessThanOrEqual(whole.said - whole.days);
      }
      const [truth, words] = [full, blanked].map((report) => read(report, "text"));
      for (const statement of STATEMENTS) {
        const [said, whole] = [words, truth].map((text) => Number(text.match(statement)?.[2] ?? 0));
        expect(said, statement.source).toBeLessThanOrEqual(whole);
      }
      const often = words.match(STATEMENTS[0]);
      if (often && blanked.days.length < DAYS) expect(often[1]).toBe("at least ");
    }),
    { seed: 24, numRuns: 80 },
  );
});

test("with any fields blank, no share of the logged days rises, and a count without 'at least' is the full one", () => {
  fc.assert(
    fc.property(diaries, (days) => {
      const [full, blanked] = reportsOf(days, 0);
      const before = countsOf(full);
      for (const [name, count] of countsOf(blanked)) {
        const whole = before.get(name);
        expect(count.of, name).toBe(whole.of);
        expect(count.days, name).toBeLessThanOrEqual(whole.days);
        if (count.said === count.of) expect(count.days, name).toBe(whole.days);
      }
    }),
    { seed: 24, numRuns: 40 },
  );
});
