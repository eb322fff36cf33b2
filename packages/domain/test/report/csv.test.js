import { expect, test } from "vitest";
import { addDays, LANGUAGES } from "../../src";
import { conditions, entry, medicine, parseCsv, reportOf, TODAY, write } from "./examples";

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
    '2026-06-30,00:30,UTC-03:30,2,,,,,0,3,,"Pets | Hay, wet",,Hi,,7.1,,,Measured,,-3,-7.5,,0,,Forecast,,,,,,,,,,,,,,',
  );
});

test("the columns of the first release keep their places, and the new ones follow", () => {
  const symptoms = { itchyNose: 1, sneezing: 3, runnyNose: 2, congestion: 2, itchyEyes: 0, wateryEyes: 0 };
  const details = {
    medicines: ["a", "s"],
    impact: ["sleep"],
    ill: true,
    triggerTags: ["cat"],
    tagAnswers: { cat: true, hay: false },
  };
  const report = reportOf({
    entries: [entry("2026-06-28", { medication: false, impact: [] }), entry(TODAY, { symptoms, ...details })],
    tags: [
      { id: "cat", label: "Cat" },
      { id: "hay", label: "Hay" },
    ],
    medicines: [medicine("a", "antihistamine", "Cetirizine 10 mg"), medicine("s", "nasalSteroid", "Spray")],
    remedies: [{ id: "r", label: "Covers", from: "2026-06-29", until: null }],
  });
  const [head, first, second] = parseCsv(write(report, "csv"), { header: false });
  expect(head.slice(0, 28).join()).toBe(
    "Date,Time,UTC offset,Severity (0-5),Sneezing (0-3),Itchy eyes (0-3),Congestion (0-3),Runny nose (0-3),Cough (0-3)," +
      "Wheeze (0-3),Skin itch (0-3),Tags,Medication,Note,Tree pollen (0-10),Grass pollen (0-10),Weed pollen (0-10)," +
      "Mould spores (0-10),Pollen source,Dust mite risk (0-10),Max temperature (°C),Min temperature (°C),Humidity (%)," +
      "Rain (mm),Wind (km/h),Weather source,Air quality (US AQI),Air quality source",
  );
  expect([first[12], first.slice(28).join()]).toEqual(["no", ",,,,no,no,no,,,,,"]);
  expect([second[12], second.slice(28).join()]).toEqual([
    "yes",
    "1,0,Cetirizine 10 mg | Spray,Antihistamine | Steroid nasal spray,yes,no,no,Cat,Hay,Covers,3.33,yes",
  ]);
});

test("a one-tap entry leaves symptoms and medication empty", () => {
  const [row] = parseCsv(write(reportOf({ entries: [entry(TODAY)] }), "csv"));
  expect(Object.values(row).filter(Boolean)).toEqual([TODAY, "12:00", "UTC+02:00", "2"]);
});

test.each(LANGUAGES.filter((language) => language !== "en"))("%s has semicolons and decimal commas", (language) => {
  const entries = [entry("2026-06-29", { note: "a;b,c" }), entry(TODAY)];
  const csv = write(reportOf({ entries, conditions: [cold] }), "csv", language);
  const rows = parseCsv(csv, { header: false, delimiter: ";" });
  expect(rows.map((row) => row.length)).toEqual([40, 40, 40]);
  expect(new Set(rows[0]).size).toBe(40);
  expect(csv).toContain(";7,1;");
  expect(csv).toContain(";-3;-7,5;");
});

test("umlauts and Cyrillic follow a byte-order mark", () => {
  const bytes = Buffer.from(write(reportOf({ entries: [entry(TODAY, { note: "Gräser, пыльца" })] }), "csv"));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseCsv(new TextDecoder().decode(bytes))[0].Note).toBe("Gräser, пыльца");
});

test.each(["=1+1", "+49 30", "-3", "@home", "\tx", "\rx", "=A1\n+2", "  =1", "＝1", "007", "1-2", "10%", "TRUE"])(
  "a note, tag, medicine or remedy of %j stays text, and a temperature of -3 a number",
  (text) => {
    const entries = [entry(TODAY, { note: text, triggerTags: ["t"], tagAnswers: { t: true }, medicines: ["m"] })];
    const named = {
      tags: [{ id: "t", label: text }],
      medicines: [medicine("m", "other", text)],
      remedies: [{ id: "r", label: text, from: TODAY, until: null }],
    };
    const [row] = parseCsv(write(reportOf({ entries, ...named, conditions: [cold] }), "csv"));
    for (const column of ["Note", "Tags", "Asked about: yes", "Medicines", "Remedies"])
      expect(row[column], column).toBe(`'${text}`);
    expect(row["Max temperature (°C)"]).toBe("-3");
  },
);

test("625 entries are 625 rows, oldest first", () => {
  const entries = Array.from({ length: 625 }, (_, back) => entry(addDays(TODAY, -back)));
  const rows = parseCsv(write(reportOf({ entries }), "csv"));
  expect(rows).toHaveLength(625);
  expect([rows[0].Date, rows.at(-1).Date]).toEqual([addDays(TODAY, -624), TODAY]);
});
