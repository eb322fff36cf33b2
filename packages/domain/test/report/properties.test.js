import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, compareEntries, hasOnlySeverity, periodStart, summariseDays, SYMPTOMS } from "../../src";
import { recentPeriod, REPORT_FORMATS } from "../../src/report";
import { entry, pagesOf, parseCsv, reportOf, TODAY, wordsOf, write } from "./examples";

const RUNS = { seed: 5, numRuns: 100 };
const tags = ["Cat", '"Hay"; wet', "=Büro", "Пух, тополь"].map((label, n) => ({ id: `t${n}`, label }));
const awkward = fc.constantFrom(..."=+-@'\",;\t\r\n <&1aя", "🤧", "\ufeff");

const details = fc.record(
  {
    symptoms: fc.dictionary(fc.constantFrom(...SYMPTOMS), fc.nat(3), { noNullPrototype: true }),
    triggerTags: fc.subarray(tags.map(({ id }) => id)),
    medication: fc.boolean(),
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

const unguarded = (cell) => cell.replace(/^'(?='*(?:[\t\r\n]|\s*[=+\-@]))/, "");

test("the CSV parses back to the entries", () => {
  const styles = fc.constantFrom(["en", ",", "yes", "no"], ["de", ";", "ja", "nein"], ["ru", ";", "да", "нет"]);
  fc.assert(
    fc.property(anyEntries, styles, (entries, [language, delimiter, yes, no]) => {
      const [, ...rows] = parseCsv(write(reportOf({ entries, tags }), "csv", language), { header: false, delimiter });
      for (const row of rows) for (const cell of row) expect(cell).not.toMatch(/^[=+\-@\t\r]/);

      const parsed = rows.map(([day, time, offset, severity, ...rest]) => ({
        loggedAt: `${day}T${time}:00${offset.slice(3)}`,
        severity: Number(severity),
        symptoms: Object.fromEntries(SYMPTOMS.flatMap((code, n) => (rest[n] ? [[code, Number(rest[n])]] : []))),
        triggerTags: tags.filter(({ label }) => unguarded(rest[7]).split(" | ").includes(label)).map(({ id }) => id),
        medication: { [yes]: true, [no]: false, "": null }[rest[8]],
        note: unguarded(rest[9]),
      }));
      const expected = [...entries].sort(compareEntries).map((logged) => {
        const { loggedAt, severity, symptoms, triggerTags, medication, note } = logged;
        return {
          loggedAt,
          severity,
          symptoms,
          triggerTags,
          medication: hasOnlySeverity(logged) ? null : medication,
          note,
        };
      });
      expect(parsed).toEqual(expected);
    }),
    RUNS,
  );
});

test("the three formats agree with each other and with History's days", () => {
  const tenths = new Intl.NumberFormat("en", { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  fc.assert(
    fc.property(anyEntries, fc.constantFrom(7, 30, 90), (entries, length) => {
      const history = summariseDays(entries).filter(({ day }) => day >= periodStart(TODAY, length));
      const report = reportOf({ entries, tags, period: recentPeriod(entries, TODAY, length) });
      if (history.length === 0) return void expect(report).toBeNull();

      const rows = parseCsv(write(report, "csv"));
      const worstOf = new Map();
      for (const row of rows) worstOf.set(row.Date, Math.max(worstOf.get(row.Date) ?? 0, row["Severity (0-5)"]));
      expect([...worstOf]).toEqual(history.map(({ day, severity }) => [day, severity]));

      const severities = [...worstOf.values()];
      const daysWhere = (holds) => new Set(rows.filter(holds).map((row) => row.Date)).size;
      const medicationKnown = daysWhere((row) => row.Medication);
      const wheezeDays = daysWhere((row) => row["Wheeze (0-3)"] > 0);
      const figures = [
        `Days logged ${worstOf.size} of ${length}`,
        `Mean severity ${tenths.format(severities.reduce((a, b) => a + b) / severities.length)} of 5`,
        `Worst severity ${Math.max(...severities)} of 5`,
        `Medication days ${medicationKnown ? `${daysWhere((row) => row.Medication === "yes")} of ${medicationKnown}` : "not recorded"}`,
        ...(wheezeDays ? [`Wheeze days ${wheezeDays} of`] : []),
      ];
      const [summary, ...later] = pagesOf(write(report, "html"));
      for (const words of [wordsOf(summary), write(report, "text")])
        for (const figure of figures) expect(words.replaceAll(":", "")).toContain(figure);

      const listed = [...later.join("").matchAll(/<td>(\d\d:\d\d)<\/td><td><b>(\d)/g)].map((match) => match.slice(1));
      expect(listed).toEqual(rows.map((row) => [row.Time, row["Severity (0-5)"]]));
    }),
    RUNS,
  );
});

test("the order in which entries are stored changes nothing", () => {
  fc.assert(
    fc.property(anyEntries, fc.constantFrom(...REPORT_FORMATS), (entries, format) => {
      const reversed = [...entries].reverse();
      expect(write(reportOf({ entries: reversed, tags }), format)).toBe(write(reportOf({ entries, tags }), format));
    }),
    { ...RUNS, numRuns: 30 },
  );
});
