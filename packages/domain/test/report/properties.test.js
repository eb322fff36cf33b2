import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  compareEntries,
  CORE_SYMPTOMS,
  DETAIL_FIELDS,
  EXTRA_SYMPTOMS,
  IMPACTS,
  MEDICINE_KINDS,
  SYMPTOMS,
} from "../../src";
import { REPORT_FORMATS } from "../../src/report";
import { daily, entry, medicine, parseCsv, reportOf, TODAY, write } from "./examples";

const RUNS = { seed: 5, numRuns: 100 };
const tags = ["Cat", '"Hay"; wet', "=Büro", "Пух, тополь"].map((label, n) => ({ id: `t${n}`, label }));
const medicines = MEDICINE_KINDS.map((kind, n) => medicine(`m${n}`, kind, `-${kind}; ${n}`));
const awkward = fc.constantFrom(..."=+-@'\",;\t\r\n <&1aя", "🤧", "\ufeff");

const details = fc.record(
  {
    symptoms: fc.oneof(
      fc.dictionary(fc.constantFrom(...SYMPTOMS), fc.nat(3), { noNullPrototype: true }),
      fc.record(Object.fromEntries(SYMPTOMS.map((code) => [code, fc.nat(3)])), { noNullPrototype: true }),
    ),
    tagAnswers: fc.constantFrom({ t0: false }, { t1: true }),
    medicines: fc.subarray(medicines.map(({ id }) => id)),
    impact: fc.subarray([...IMPACTS]),
    triggerTags: fc.subarray(tags.map(({ id }) => id)),
    medication: fc.boolean(),
    ill: fc.boolean(),
    note: fc.string({ unit: awkward, maxLength: 30 }),
  },
  { requiredKeys: [] },
);
const anyEntry = fc
  .tuple(
    fc.nat(45),
    fc.constantFrom("00:30", "12:00", "23:59"),
    fc.constantFrom("+08:00", "-07:00", "+05:45"),
    fc.nat(5),
    details,
  )
  .map(([back, time, offset, severity, rest]) =>
    entry(`${addDays(TODAY, -back)}T${time}:00${offset}`, { severity, ...rest }),
  );
const anyEntries = fc.array(anyEntry, { minLength: 1, maxLength: 90, size: "max" });

const unguarded = (cell) => cell.replace(/^'(?='*(?:[\t\r\n]|\s*[=+\-@]|\s*,*1[1\s,+-]*$))/, "");

test("the CSV parses back to the entries", () => {
  const styles = fc.constantFrom(["en", ",", "yes", "no"], ["de", ";", "ja", "nein"], ["ru", ";", "да", "нет"]);
  fc.assert(
    fc.property(anyEntries, styles, (entries, [language, delimiter, yes, no]) => {
      const [, ...rows] = parseCsv(write(reportOf({ entries, tags, medicines }), "csv", language), {
        header: false,
        delimiter,
      });
      expect(rows.flat().filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);

      const answer = (cell) => ({ [yes]: true, [no]: false, "": null })[cell];
      const idsIn = (cell, records) =>
        records
          .filter(({ label, name }) =>
            unguarded(cell)
              .split(" | ")
              .includes(label ?? name),
          )
          .map(({ id }) => id);
      const ratings = (codes, cells) => codes.flatMap((code, n) => (cells[n] ? [[code, Number(cells[n])]] : []));
      const parsed = rows.map((row) => ({
        loggedAt: `${row[0]}T${row[1]}:00${row[2].slice(3)}`,
        severity: Number(row[3]),
        symptoms: Object.fromEntries([
          ...ratings(CORE_SYMPTOMS, row.slice(4)),
          ...ratings(EXTRA_SYMPTOMS, row.slice(28)),
        ]),
        triggerTags: idsIn(row[11], tags),
        medication: answer(row[12]),
        ill: answer(row[39]),
        note: unguarded(row[13]),
        medicines: idsIn(row[30], medicines),
        impact: row[32] ? IMPACTS.filter((_, n) => answer(row[32 + n])) : null,
        tagAnswers: Object.fromEntries(
          [true, false].flatMap((said, n) => idsIn(row[35 + n], tags).map((id) => [id, said])),
        ),
      }));
      const expected = [...entries].sort(compareEntries).map((logged) => ({
        ...Object.fromEntries(["loggedAt", "severity", ...DETAIL_FIELDS].map((field) => [field, logged[field]])),
        medication: logged.medicines.length > 0 || logged.medication,
      }));
      expect(parsed).toEqual(expected);
    }),
    RUNS,
  );
});

test("the order in which entries are stored changes nothing", () => {
  fc.assert(
    fc.property(anyEntries, fc.constantFrom(...REPORT_FORMATS), (entries, format) => {
      const reversed = [...entries].reverse();
      expect(write(reportOf({ entries: reversed, tags, medicines }), format)).toBe(
        write(reportOf({ entries, tags, medicines }), format),
      );
    }),
    { ...RUNS, numRuns: 30 },
  );
});

test("two dates hold nothing from outside them, whatever the rest of the diary holds", () => {
  const days = { from: addDays(TODAY, -30), to: addDays(TODAY, -10) };
  const isInside = ({ loggedAt }) => days.from <= loggedAt.slice(0, 10) && loggedAt.slice(0, 10) <= days.to;
  const yearEarlier = (logged) => entry(addDays(logged.loggedAt.slice(0, 10), -365), { severity: logged.severity });
  const treatedSince = (from, until) => ({
    medicines: [...medicines, daily("spray", "nasalSteroid", from, until)],
    remedies: [{ id: "r", label: "Covers", from, until }],
  });
  fc.assert(
    fc.property(anyEntries, fc.constantFrom(...REPORT_FORMATS), (entries, format) => {
      fc.pre(entries.some(isInside));
      const whole = { entries: [...entries, ...entries.map(yearEarlier)], ...treatedSince("2026-05-20", TODAY) };
      const inside = { entries: entries.filter(isInside), ...treatedSince("2024-01-01", null) };
      expect(write(reportOf({ ...whole, tags, days }), format)).toBe(
        write(reportOf({ ...inside, tags, days }), format),
      );
    }),
    { ...RUNS, numRuns: 30 },
  );
});
