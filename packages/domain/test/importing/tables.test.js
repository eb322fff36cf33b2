import { expect, test } from "vitest";
import { entrySchema } from "../../src";
import { isTable } from "../../src/importing";
import { entry } from "../report/examples";
import { caseFile, EMPTY, importFile, open } from "./examples";

const briefly = ({ lists }) => lists.entries.map(({ loggedAt, severity }) => `${loggedAt.slice(0, 16)} ${severity}`);
const faults = ({ leftOut }) => leftOut.map(({ row, fault }) => [row, fault]);

test("words, 12-hour times, tags and markup are read, and what the file lacks is not recorded", () => {
  expect(open(caseFile("daylio")).survey).toMatchObject({ isPlain: false, suggested: new Map() });
  const imported = importFile(caseFile("daylio"), { scale: new Map(Object.entries({ rad: 0, meh: 2, awful: 5 })) });
  expect(briefly(imported)).toEqual(["2025-06-03T21:40 5", "2025-06-03T07:05 2", "2025-06-01T00:10 0"]);
  const { entries, tags } = imported.lists;
  expect(tags.map(({ label }) => label)).toEqual(["mowing", "red wine", "gym"]);
  expect(entrySchema.parse(entries[0])).toMatchObject({
    ...{ triggerTags: [tags[0].id, tags[1].id], note: 'Eyes very sore\nSlept at "home"' },
    ...{ medication: null, impact: null, ill: null, symptoms: {} },
  });
});

test("a row with no severity is named, and is never 0", () => {
  const imported = importFile(caseFile("title-and-semicolons"));
  expect(briefly(imported)).toEqual(["2025-06-02T12:00 3", "2025-06-13T12:00 5"]);
  expect(imported.lists.entries[0].note).toBe("Rasen gemäht");
  expect(imported.leftOut).toEqual([{ row: 7, text: "14.06.2025", fault: "noSeverity" }]);
});

test("a day that does not exist and a row of totals are named, and do not change the scale", () => {
  expect(open(caseFile("one-bad-row")).survey.values.map(({ key }) => key)).toEqual(["1", "2"]);
  expect(faults(importFile(caseFile("one-bad-row")))).toEqual([
    [3, "date"],
    [5, "date"],
  ]);
});

test("day or month first is asked, with both readings", () => {
  const readings = [
    { order: "dmy", day: "2025-02-06" },
    { order: "mdy", day: "2025-06-02" },
  ];
  expect(open(caseFile("ambiguous-dates")).survey).toMatchObject({ order: null, doubt: { readings } });
});

test.each([
  [caseFile("ten-point-scale"), [0, 2, 5]],
  ["Date,Score (0-10)\n2025-06-01,1\n2025-06-02,4", [1, 2]],
  ["Date,Score\n2025-06-01,4\n2025-06-02,100", [1, 5]],
])("another scale is offered, and not taken as plain (%#)", (file, steps) => {
  const { isPlain, values, suggested } = open(file).survey;
  expect([isPlain, values.map(({ key }) => suggested.get(key))]).toEqual([false, steps]);
});

test.each(
  Object.entries({
    "tabs and serial dates": "DATE\tSEVERITY\n45810\t3\n45821\t5,0",
    "a title with a date, and old line ends": "Printed,2025-07-01\r\rWhen,How bad\r2 June 2025,3\r13 June 2025,5\r",
    "a repeated header and empty columns": ",Date,Level,\n,6/2/25,3,\n,,,\n,Date,Level,\n,6/13/25,5,\n",
    "no header": "2025-06-02;3\n2025-06-13;5",
    "a year of its own": "year,date,weekday,mood\n2025,2. Juni,Montag,3\n2025,13. Juni,Freitag,5",
    "a date in three parts": "Year|Month|Day|Severity\n2025|6|2|3\n2025|6|13|5",
    "UTF-16": Buffer.from("\ufeffДата\tОценка\r\n02.06.2025\t3\r\n13.06.2025\t5\r\n", "utf16le"),
  }),
)("%s give the same entries", (_, file) => {
  expect(isTable(Buffer.from(file))).toBe(true);
  const imported = importFile(file);
  expect([briefly(imported), imported.leftOut]).toEqual([["2025-06-02T12:00 3", "2025-06-13T12:00 5"], []]);
});

test("rows keep their numbers past many slices and notes of several lines", () => {
  const rows = Array.from({ length: 3000 }, (_, at) => `${44_000 + (at >> 1)},2,"one\ntwo"${at % 7 ? "" : "\n"}`);
  const imported = importFile(`Date,Severity,Note\n${rows.join("\n")}\n2099-01-01,1,`);
  expect(new Set(imported.lists.entries.map(({ id }) => id)).size).toBe(3000);
  expect(faults(imported)).toEqual([[3000 + 429 + 2, "future"]]);
});

test("a long note or tag is cut to fit, and a note's row is named", () => {
  const { lists, shortened } = importFile(
    `Date,Severity,Tags,Note\n2025-06-02,1,"${"x".repeat(40)}, pets",${"🤧".repeat(300)}`,
  );
  expect([shortened, [...lists.entries[0].note].length]).toEqual([[2], 280]);
  expect(lists.tags).toMatchObject([{ label: `${"x".repeat(29)}…` }, { id: "pets", isDefault: true }]);
});

test("a second import adds nothing, also where an entry was edited, and another entry of that day is added", () => {
  const file = "Date,Time,Severity\n2025-06-02,8:00,3\n2025-06-02,8:00,1\n2025-06-03,8:00,2\n2025-06-04,8:00,2";
  const [first, ...others] = importFile(file).lists.entries;
  const moved = { ...first, loggedAt: "2025-06-01T10:00:00+02:00" };
  expect(importFile(file, { here: { ...EMPTY, entries: [moved, ...others] } })).toMatchObject({ alreadyHere: 4 });
  const entries = ["02T08:00", "03T08:00", "04T09:00"].map((time) =>
    entry(`2025-06-${time}:31+02:00`, { severity: 1 }),
  );
  expect(briefly(importFile(file, { here: { ...EMPTY, entries } }))).toEqual([
    "2025-06-02T08:00 3",
    "2025-06-04T08:00 2",
  ]);
});

test("a row without a time leaves a logged day alone, and is named if it says otherwise", () => {
  const [held] = importFile("Date,Severity\n2025-06-01,4").lists.entries;
  const entries = [held, ...["02", "03"].map((day) => entry(`2025-06-${day}T20:00:00+02:00`, { severity: 2 }))];
  const file = "Date,Severity\n2025-06-01,2\n2025-06-02,2\n2025-06-03,5\n2025-06-04,1\n5 Jun,1";
  const imported = importFile(file, { here: { ...EMPTY, entries } });
  expect([briefly(imported), imported.alreadyHere]).toEqual([["2025-06-04T12:00 1"], 1]);
  expect(faults(imported)).toEqual([
    [2, "different"],
    [4, "different"],
    [6, "noYear"],
  ]);
});

test.each([
  ["\n,,\n", "empty"],
  ["Date,Severity\n", "empty"],
  ["PK\x03\x04", "workbook"],
  [Buffer.from("d0cf11e0a1b11ae100", "hex"), "workbook"],
  ['{"format":"allergy-diary"}', "backup"],
  ["%PDF-1.7", "notTable"],
  [Buffer.from("Datum;Stärke\n02.06.2025;3", "latin1"), "encoding"],
  ['Date,Severity,Note\n2025-06-02,3,"open\n2025-06-03,1,', "quote"],
  ["Date,Severity\nJune 3,1", "noDates"],
  ["Date\n2025-06-02", "oneColumn"],
  [Buffer.alloc(50_000_001), "tooLarge"],
])("a file that cannot be read gets its cause (%#)", (file, reason) => {
  expect(() => open(file)).toThrow(expect.objectContaining({ reason }));
});
