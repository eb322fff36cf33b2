import { expect, test } from "vitest";
import { addDays, LANGUAGES } from "../../src";
import { conditions, entry, parseCsv, reportOf, TODAY, write } from "./examples";

const cold = conditions(TODAY, { tempMaxC: -3, tempMinC: -7.5, precipMm: 0 });

test("a row holds the entry and its day's conditions, with unknowns empty", () => {
  const entries = [
    entry("2026-06-30T00:30:00-03:30", { symptoms: { cough: 0, wheeze: 3 }, triggerTags: ["pets", "t"], note: "Hi" }),
  ];
  const tags = [
    { id: "pets", label: "pets", isDefault: true },
    { id: "t", label: "Hay, wet", isDefault: false },
  ];
  expect(write(reportOf({ entries, tags, conditions: [cold] }), "csv").split("\r\n")[1]).toBe(
    '2026-06-30,00:30,UTC-03:30,2,,,,,0,3,,"Pets | Hay, wet",no,Hi,,7.1,,,Measured,,-3,-7.5,,0,,Forecast,,',
  );
});

test("a one-tap entry leaves symptoms and medication empty", () => {
  const [row] = parseCsv(write(reportOf({ entries: [entry(TODAY)] }), "csv"));
  expect(Object.values(row).filter(Boolean)).toEqual([TODAY, "12:00", "UTC+02:00", "2"]);
});

test.each(LANGUAGES.filter((language) => language !== "en"))("%s has semicolons and decimal commas", (language) => {
  const entries = [entry("2026-06-29", { note: "a;b,c" }), entry(TODAY)];
  const csv = write(reportOf({ entries, conditions: [cold] }), "csv", language);
  const rows = parseCsv(csv, { header: false, delimiter: ";" });
  expect(rows.map((row) => row.length)).toEqual([28, 28, 28]);
  expect(new Set(rows[0]).size).toBe(28);
  expect(csv).toContain(";7,1;");
  expect(csv).toContain(";-3;-7,5;");
});

test("umlauts and Cyrillic follow a byte-order mark", () => {
  const bytes = Buffer.from(write(reportOf({ entries: [entry(TODAY, { note: "Gräser, пыльца" })] }), "csv"));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseCsv(new TextDecoder().decode(bytes))[0].Note).toBe("Gräser, пыльца");
});

test.each(["=1+1", "+49 30", "-3", "@home", "\tx", "\rx", "=A1\n+2", "  =1", "＝1"])(
  "a note or tag of %j stays text, and a temperature of -3 a number",
  (text) => {
    const entries = [entry(TODAY, { note: text, triggerTags: ["t"] })];
    const [row] = parseCsv(write(reportOf({ entries, tags: [{ id: "t", label: text }], conditions: [cold] }), "csv"));
    expect(row).toMatchObject({ Note: `'${text}`, Tags: `'${text}`, "Max temperature (°C)": "-3" });
  },
);

test("625 entries are 625 rows, oldest first", () => {
  const entries = Array.from({ length: 625 }, (_, back) => entry(addDays(TODAY, -back)));
  const rows = parseCsv(write(reportOf({ entries }), "csv"));
  expect(rows).toHaveLength(625);
  expect([rows[0].Date, rows.at(-1).Date]).toEqual([addDays(TODAY, -624), TODAY]);
});
