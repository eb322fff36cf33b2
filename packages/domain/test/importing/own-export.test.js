import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, IMPACTS, MEDICINE_KINDS, SYMPTOMS } from "../../src";
import { renderReport } from "../../src/report";
import { entry, medicine, reportOf, TODAY } from "../report/examples";
import { EMPTY, importFile, open, WORDINGS } from "./examples";

const tags = [
  ...["Cat", '"Hay"; wet', "=Büro", "Пух, тополь", "007", "Pets"].map((label, n) => ({ id: `t${n}`, label })),
  ...["pets", "dust"].map((id) => ({ id, label: id, isDefault: true })),
];
const medicines = MEDICINE_KINDS.map((kind, n) => medicine(`m${n}`, kind, `-${kind}; ${n}`));
const idsOf = (records) => fc.shuffledSubarray(records.map(({ id }) => id));
const awkward = fc.constantFrom(..."=+-@'\",;|\t\r\n <&1aя", "🤧", "<b>");

const details = fc.record(
  {
    symptoms: fc.dictionary(fc.constantFrom(...SYMPTOMS), fc.nat(3), { noNullPrototype: true }),
    tagAnswers: fc.constantFrom({ t0: false }, { t1: true, dust: false }),
    ...{ medicines: idsOf(medicines), triggerTags: idsOf(tags), impact: fc.subarray([...IMPACTS]) },
    ...{ medication: fc.boolean(), ill: fc.boolean(), note: fc.string({ unit: awkward, maxLength: 30 }) },
  },
  { requiredKeys: [] },
);
const times = fc.constantFrom("00:30:00+08:00", "12:00:00-03:30", "23:59:00+05:45", "23:59:30+05:45");
const anyEntry = fc
  .tuple(fc.nat(20), times, fc.nat(5), details)
  .map(([back, time, severity, rest]) => entry(`${addDays(TODAY, -back * back)}T${time}`, { severity, ...rest }));
const anyRemedies = fc.array(fc.tuple(fc.nat(400), fc.option(fc.nat(200))), { maxLength: 4 }).map((spans) =>
  spans.map(([back, days], n) => {
    const from = addDays(TODAY, -back);
    return { id: `r${n}`, label: `Filter ${n}`, from, until: days === null ? null : addDays(from, days) };
  }),
);

test("export, import and export again give the same CSV, and nothing new to the diary that it came from", () => {
  const styles = fc.tuple(fc.constantFrom(...WORDINGS), fc.boolean(), fc.boolean());
  fc.assert(
    fc.property(
      fc.array(anyEntry, { minLength: 1, maxLength: 25 }),
      anyRemedies,
      styles,
      (entries, remedies, style) => {
        const [wording, decimalComma, withNotes] = style;
        const exported = (lists) => renderReport(reportOf({ ...lists, withNotes }), "csv", wording, decimalComma);
        const here = { entries, tags, medicines, remedies };
        const csv = exported(here);
        expect(open(csv).survey.order).not.toBeNull();
        expect(exported(importFile(csv).lists)).toBe(csv);
        expect(importFile(csv, { here }).lists).toEqual(EMPTY);
      },
    ),
    { seed: 27, numRuns: 80 },
  );
});
