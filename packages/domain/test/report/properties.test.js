import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  compareEntries,
  CORE_SYMPTOMS,
  dayOf,
  DETAIL_FIELDS,
  EXTRA_SYMPTOMS,
  IMPACTS,
  MEDICINE_KINDS,
  NO_DETAILS,
  SYMPTOMS,
} from "../../src";
import { REPORT_FORMATS } from "../../src/report";
import { entry, medicine, parseCsv, reportOf, TODAY, write } from "./examples";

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

/** Every base and every count of "no" among some figures, by its path. */
function basesAndNoes(figures, path = "") {
  const own = "of" in figures ? [[`${path} base`, figures.of]] : [];
  if ("of" in figures && "days" in figures) own.push([`${path} no`, figures.of - figures.days]);
  const inner = Object.entries(figures).filter(([, value]) => value && typeof value === "object");
  return [...own, ...inner.flatMap(([key, value]) => basesAndNoes(value, `${path}.${key}`))];
}

function claimsOf(entries) {
  const { figures, pattern, analysis } = reportOf({ entries, tags, medicines, days: 56 });
  return new Map([
    ...basesAndNoes(figures),
    ["days logged", figures.daysLogged],
    ["weeks base", pattern.known.weeks],
    ["weeks no", pattern.weeks.filter(({ isFrequent }) => isFrequent === false).length],
    ...analysis.tagTests.flatMap(({ tagId, daysYes, daysNo }) => [
      [`${tagId} no`, daysNo],
      [`${tagId} base`, daysYes + daysNo],
    ]),
  ]);
}

/** Each takes one thing that a day can record out of an entry. A yes goes with all that implies it. */
const UNRECORD = {
  ...Object.fromEntries(DETAIL_FIELDS.map((field) => [field, (logged) => ({ ...logged, [field]: NO_DETAILS[field] })])),
  ...Object.fromEntries(
    SYMPTOMS.map((code) => [
      code,
      (logged) => ({
        ...logged,
        symptoms: Object.fromEntries(Object.entries(logged.symptoms).filter(([rated]) => rated !== code)),
      }),
    ]),
  ),
  medication: (logged) => ({ ...logged, medication: null, medicines: [] }),
  medicines: (logged) => ({ ...logged, medication: logged.medicines.length > 0 || logged.medication, medicines: [] }),
  triggerTags: (logged) => ({ ...logged, triggerTags: [], tagAnswers: {} }),
  entry: () => [],
};

test.each(Object.keys(UNRECORD))(
  "leaving %s unrecorded on some days never raises a count of no, or a base",
  (field) => {
    // A severity of 0 is itself the person's "no symptoms", so here no rating contradicts it.
    const consistent = anyEntries.map((entries) =>
      entries.map((logged) =>
        Object.values(logged.symptoms).some(Boolean) ? { ...logged, severity: logged.severity || 1 } : logged,
      ),
    );
    fc.assert(
      fc.property(consistent, fc.uniqueArray(fc.nat(45), { minLength: 1, maxLength: 40 }), (entries, chosen) => {
        const days = chosen.map((back) => addDays(TODAY, -back));
        const fewer = entries.flatMap((logged) =>
          days.includes(dayOf(logged.loggedAt)) ? UNRECORD[field](logged) : logged,
        );
        fc.pre(fewer.length > 0);
        const before = claimsOf(entries);
        expect([...claimsOf(fewer)].filter(([claim, count]) => count > before.get(claim))).toEqual([]);
      }),
      { ...RUNS, numRuns: 15 },
    );
  },
);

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
