import { dayOf, daysBetween, summariseDays } from "@allergy-diary/domain";
import { analyse } from "@allergy-diary/domain/analysis";
import { reportOf } from "@allergy-diary/domain/report";
import { expect, test } from "vitest";
import { pagesOf, parseCsv, read, write } from "../../packages/domain/test/report/examples";
import { simulateDiary } from "../src/simulation";
import { twoSeasons } from "../src/two-seasons";

const tenths = new Intl.NumberFormat("en", { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** A CSV's rows, a list for each day. */
const daysOf = (rows) =>
  [...new Set(rows.map((row) => row.Date))].map((date) => rows.filter((row) => row.Date === date));
const worstOf = (day) => Math.max(...day.map((row) => row["Severity (0-5)"]));
const count = (days, holds) => days.filter((day) => day.some(holds)).length;
const withoutColds = (days) => days.filter((day) => !day.some((row) => row["Cold or flu"] === "yes"));
const meanOf = (days) => tenths.format(days.reduce((sum, day) => sum + worstOf(day), 0) / days.length);
const badOf = (days) => days.filter((day) => worstOf(day) >= 3).length;
const took = (name) => (row) => row.Medicines.includes(name);

/** What the summary must say, counted from the CSV's rows alone. */
function statementsFrom(rows, length) {
  const logged = daysOf(rows);
  const days = withoutColds(logged);
  const symptomDays = days.filter(worstOf).length;
  const sleep = count(days, (row) => row["Daily life affected: Sleep"] === "yes");
  const wheeze = count(logged, (row) => row["Wheeze (0-3)"] > 0);
  const perWeek = tenths.format(Math.floor((70 * symptomDays) / length + 1e-9) / 10);
  return [
    `Days logged ${logged.length} of ${length}`,
    logged.length < length && `at least ${symptomDays} of ${length} days, or at least ${perWeek} a week`,
    new RegExp(`Mean severity( \\(0–5\\) \\d\\.\\d\\W+| )${meanOf(days)}`),
    `Worst ${Math.max(...days.map(worstOf))} of 5`,
    sleep > 0 && `Sleep at least ${sleep} of ${days.length} logged days`,
    wheeze > 0 && `Wheeze On at least ${wheeze} of ${logged.length} logged days`,
    logged.length > days.length && `Cold or flu ${logged.length - days.length} days`,
    `Cetirizine (Antihistamine) ≥ ${count(days, took("Cetirizine"))}`,
  ].filter(Boolean);
}

const wordsOf = (report, format) => read(report, format).replaceAll(":", "");

function expectAgreement(diary, days) {
  const report = reportOf(diary, { days, today: dayOf(diary.exportedAt), wholeDiary: true }, true);
  const { from, to } = report.period;
  const rows = parseCsv(write(report, "csv"));
  const history = summariseDays(diary.entries).filter(({ day }) => day >= from);
  expect([...new Set(rows.map((row) => row.Date))]).toEqual(history.map(({ day }) => day));

  for (const format of ["html", "text"])
    for (const statement of statementsFrom(rows, daysBetween(from, to) + 1))
      expect(wordsOf(report, format)).toMatch(statement);

  const lists = pagesOf(write(report, "html")).slice(1).join("");
  const listed = [...lists.matchAll(/<td>(\d\d:\d\d)<\/td><td><b>(\d)/g)].map((match) => match.slice(1));
  expect(listed).toEqual(rows.map((row) => [row.Time, row["Severity (0-5)"]]));
  return { report, rows };
}

test.each([
  [1, 60, undefined],
  [2, 90, undefined],
  [3, 90, 1000],
  [4, "year", undefined],
  [5, "all", 1500],
])("the three formats agree with each other and with History, for seed %i over %s days", (seed, days, entries) => {
  const { report, rows } = expectAgreement(simulateDiary({ days: 730, entries, seed, habits: "real" }), days);
  expect(rows.at(-1).Remedies).toBe("Mattress covers");
  const spray = count(daysOf(rows), took("Mometasone spray"));
  for (const format of ["html", "text"]) {
    expect(wordsOf(report, format)).toMatch(new RegExp(`Mometasone spray\\D+Taken on ${spray} days`));
    expect(wordsOf(report, format)).toMatch(/Mattress covers\W+Remedy\W+since/);
  }
  const asked = daysOf(rows).filter((day) => day.some((row) => row["Asked about: yes"] || row["Asked about: no"]));
  const yes = count(asked, (row) => row.Tags.includes("Cat"));
  expect(wordsOf(report, "text")).toContain(`Days answered ${yes} yes, ${asked.length - yes} no`);
});

test.each([1, 2, 3])(
  "two seasons with a treatment between them open the report as Insights has them, for seed %i",
  (seed) => {
    const diary = twoSeasons(seed);
    const all = daysOf(expectAgreement(diary, "all").rows);
    const { report, rows } = expectAgreement(diary, "year");
    const { earlier, later } = analyse(diary, report.today).yearOnYear.at(-1);

    const within = ({ from, to }) => withoutColds(all).filter(([{ Date: date }]) => from <= date && date <= to);
    const like = (days, others) =>
      days.filter(([row]) => others.some(([other]) => other.Date.slice(5) === row.Date.slice(5)));
    const sides = [like(within(earlier), within(later)), like(within(later), within(earlier))];
    const tablets = sides.map((days) => count(days, took("Cetirizine")));
    expect(sides.map((days) => [days.length, badOf(days)])).toEqual(
      [earlier, later].map(({ days, badDays }) => [days, badDays]),
    );
    expect(tablets[0]).toBeGreaterThan(tablets[1]);

    const due = daysOf(rows).filter(([row]) => row.Date >= "2025-11-03");
    const [taken, said] = [count(due, took("Grass pollen tablet")), count(due, (row) => row.Medication)];
    for (const format of ["html", "text"]) {
      const words = wordsOf(report, format);
      expect(words).toMatch(
        new RegExp(
          `Season against season.*\\(0–5\\) ${sides.map(meanOf).join("\\W+")}\\W+Days at severity 3 or more ${sides.map(badOf).join("\\W+")}` +
            `\\W+Days with as-needed medicine ≥ ${earlier.asNeededDays}\\W+${later.asNeededDays}\\b.*one year only –\\W+Grass pollen tablet.*How often`,
        ),
      );
      expect(words).toContain(`Days compared ${later.days}`);
      expect(words).toContain(`Taken on ${taken} days, missed on ${said - taken};`);
      expect(words).toContain("Helped");
    }
  },
);
