import { addDays, dayOf, periodStart, summariseDays } from "@allergy-diary/domain";
import { reportOf } from "@allergy-diary/domain/report";
import { expect, test } from "vitest";
import { pagesOf, parseCsv, read, write } from "../../packages/domain/test/report/examples";
import { simulateDiary } from "../src/simulation";

const tenths = new Intl.NumberFormat("en", { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** What the summary must say, counted from the CSV's rows alone. */
function statementsFrom(rows, length, today) {
  const datesWhere = (holds) => new Set(rows.filter(holds).map((row) => row.Date));
  const count = (holds) => datesWhere(holds).size;
  const worstOn = (date) => Math.max(...rows.filter((row) => row.Date === date).map((row) => row["Severity (0-5)"]));
  const logged = [...datesWhere(() => true)];
  const severities = logged.map(worstOn);
  const suffered = (area) => count((row) => row[`Daily life affected: ${area}`] === "yes");
  const impactKnown = count((row) => row["Daily life affected: Sleep"]);
  const medicated = [...datesWhere((row) => row.Medication === "yes")];
  const medicationKnown = count((row) => row.Medication);
  const wheezeKnown = count((row) => row["Wheeze (0-3)"]);
  const taken = (name) => count((row) => row.Medicines.includes(name));
  const answers = ["yes", "no"].map((answer) => count((row) => row[`Asked about: ${answer}`] === "Cat"));

  const weeks = Array.from({ length: Math.floor(length / 7) }, (_, back) => {
    const week = logged.filter((date) => date <= addDays(today, -7 * back) && date > addDays(today, -7 * back - 7));
    const bad = week.filter((date) => worstOn(date) > 0).length;
    return bad >= 4 || week.length - bad >= 4 ? [bad] : [];
  }).flat();
  const perWeek = Math.floor((10 * weeks.reduce((sum, days) => sum + days, 0)) / weeks.length) / 10;

  return [
    `Days logged ${logged.length} of ${length}`,
    `Symptom days ${severities.filter(Boolean).length} of ${logged.length}`,
    `at least ${tenths.format(perWeek)} days a week`,
    `Weeks logged well enough to count ${weeks.length} of ${Math.floor(length / 7)}`,
    `Mean severity ${tenths.format(severities.reduce((a, b) => a + b) / logged.length)} (${logged.length} days)`,
    `Worst severity ${Math.max(...severities)} (`,
    `Sleep suffered on ${suffered("Sleep")} of ${impactKnown} days recorded, work or school on ${suffered("Work or school")}, activities on ${suffered("Activities")}.`,
    `Severity 3 or more on ${medicated.filter((date) => worstOn(date) >= 3).length} of ${medicated.length} days with medicine`,
    `Medication days ${medicated.length} of ${medicationKnown}`,
    `Wheeze days ${wheezeKnown ? `${count((row) => row["Wheeze (0-3)"] > 0)} of ${wheezeKnown}` : "not recorded"}`,
    new RegExp(`Cetirizine \\(?Antihistamine\\)? ${taken("Cetirizine")} `),
    new RegExp(`Mometasone spray \\D+ ${taken("Mometasone spray")} `),
    `Days answered ${answers[0]} yes, `,
    "Mattress covers (since",
  ];
}

test.each([
  [1, 30, undefined],
  [2, 90, undefined],
  [3, 90, 700],
  [4, 364, undefined],
  [5, 200, 1100],
])("the three formats agree with each other and with History, for seed %i over %i days", (seed, length, entries) => {
  const diary = simulateDiary({ days: 500, entries, seed, habits: "real" });
  const today = dayOf(diary.exportedAt);
  const report = reportOf(diary, { days: length, today }, true);
  const rows = parseCsv(write(report, "csv"));

  const history = summariseDays(diary.entries).filter(({ day }) => day >= periodStart(today, length));
  expect([...new Set(rows.map((row) => row.Date))]).toEqual(history.map(({ day }) => day));
  expect(rows.at(-1).Remedies).toBe("Mattress covers");

  for (const format of ["html", "text"]) {
    const words = read(report, format).replaceAll(":", "");
    for (const statement of statementsFrom(rows, length, today)) expect(words).toMatch(statement);
  }

  const lists = pagesOf(write(report, "html")).slice(1).join("");
  const listed = [...lists.matchAll(/<td>(\d\d:\d\d)<\/td><td><b>(\d)/g)].map((match) => match.slice(1));
  expect(listed).toEqual(rows.map((row) => [row.Time, row["Severity (0-5)"]]));
});
