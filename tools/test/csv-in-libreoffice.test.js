import { dayOf } from "@allergy-diary/domain";
import { reportOf } from "@allergy-diary/domain/report";
import { execFileSync, spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { afterAll, expect, test } from "vitest";
import { parseCsv, write } from "../../packages/domain/test/report/examples";
import { simulateDiary } from "../src/simulation";

const isLeftOut = !process.env.CI && spawnSync("soffice", ["--version"]).status !== 0;
if (isLeftOut)
  process.stderr.write("\nThe CSV's test in a spreadsheet was LEFT OUT. Put LibreOffice's soffice on the PATH.\n");

const folder = mkdtempSync(join(tmpdir(), "allergy-diary-calc-"));
afterAll(() => rmSync(folder, { recursive: true }));

const AWKWARD = [
  "=1+1",
  "+49 30",
  "-3",
  "@SUM(1)",
  '=HYPERLINK("x";"y")',
  "007",
  "1-2",
  "3,5",
  "WAHR",
  "Gräser; пыльца",
  "a\nb",
];
const ALL_RATED = { itchyNose: 1, sneezing: 3, runnyNose: 2, congestion: 2, itchyEyes: 0, wateryEyes: 0 };

const simulated = simulateDiary({ days: 60, today: "2026-02-01", habits: "real" });
const diary = {
  ...simulated,
  tags: [...simulated.tags, ...AWKWARD.map((label, n) => ({ id: `awkward-${n}`, label }))],
  medicines: [
    ...simulated.medicines,
    ...AWKWARD.map((name, n) => ({ id: `awkward-${n}`, name, kind: "other", courses: [] })),
  ],
  remedies: AWKWARD.map((label, n) => {
    const day = dayOf(simulated.entries[n].loggedAt);
    return { id: `awkward-${n}`, label, from: day, until: day };
  }),
  entries: simulated.entries.map((entry, n) => {
    const ids = [`awkward-${n}`];
    const details = { note: AWKWARD[n], triggerTags: ids, tagAnswers: { [ids[0]]: true }, medicines: ids };
    return n < AWKWARD.length ? { ...entry, ...details, symptoms: ALL_RATED } : entry;
  }),
  conditions: simulated.conditions.map((day) => ({ ...day, tempMinC: day.tempMinC - 0.5 })),
};

const UNESCAPED = { lt: "<", gt: ">", quot: '"', apos: "'", amp: "&" };

function cellsOf(row) {
  return [...row.matchAll(/<table:table-cell([^>]*?)(?:\/>|>(.*?)<\/table:table-cell>)/gs)].flatMap(
    ([, head, body = ""]) => {
      const attribute = (name) => head.match(new RegExp(`${name}="([^"]*)"`))?.[1];
      const text = [...body.matchAll(/<text:p>(.*?)<\/text:p>/gs)].map(([, line]) => line).join("\n");
      const cell = {
        type: attribute("office:value-type"),
        value: Number(attribute("office:value")),
        text: text.replace(/&(\w+);/g, (_, name) => UNESCAPED[name]),
      };
      return Array(Number(attribute("table:number-columns-repeated") ?? 1)).fill(cell);
    },
  );
}

/** Opens the CSV as Calc's import dialog would in a locale, with formulas and special numbers such as dates switched on. */
function openInCalc(csv, name, separator, localeId) {
  const [file, out] = [join(folder, `${name}.csv`), join(folder, name)];
  writeFileSync(file, csv);
  mkdirSync(out);
  const filter = `CSV:${separator.charCodeAt(0)},34,76,1,,${localeId},false,true,false,false,false,0,true`;
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, "profile"))}`;
  execFileSync(
    "soffice",
    [profile, "--headless", `--infilter=${filter}`, "--convert-to", "fods", "--outdir", out, file],
    { stdio: "ignore" },
  );
  const sheet = readFileSync(join(out, `${name}.fods`), "utf8");
  const rows = [...sheet.matchAll(/<table:table-row[^>]*>(.*?)<\/table:table-row>/gs)].map(([, row]) => cellsOf(row));
  return { rows, hasFormula: sheet.includes("table:formula") };
}

test.skipIf(isLeftOut).each([
  ["en", ",", 1033],
  ["de", ";", 1031],
])(
  "LibreOffice reads the %s CSV with numbers as numbers, names as text, and no formula",
  (language, separator, localeId) => {
    const report = reportOf(diary, { days: "all", today: dayOf(diary.exportedAt) }, true);
    const csv = write(report, "csv", language);
    const [headings, ...written] = parseCsv(csv, { header: false, delimiter: separator });
    const {
      rows: [head, ...rows],
      hasFormula,
    } = openInCalc(csv, language, separator, localeId);
    expect(hasFormula).toBe(false);
    expect(head.map(({ text }) => text)).toEqual(headings);
    expect(rows).toHaveLength(diary.entries.length);

    const isNumeric = (heading) => /\((0-\d+|°C|%|mm|km\/h|US.AQI)\)$/.test(heading);
    for (const [n, cells] of written.entries()) {
      const expected = cells.map((cell, column) => {
        if (cell === "") return { type: undefined };
        if (column < 2) return { type: ["date", "time"][column] };
        return isNumeric(headings[column])
          ? { type: "float", value: Number(cell.replace(",", ".")) }
          : { type: "string", text: cell };
      });
      expect(rows[n]).toMatchObject(expected);
    }
    expect(rows[0][21].value).toBe(report.conditions.get(report.days[0].day).tempMinC);
    expect(rows[0][38].value).toBe(1.33);

    // The same import does run a formula that is not guarded.
    expect(openInCalc("=1+1\r\n", `${language}-control`, separator, localeId).hasFormula).toBe(true);
  },
  120_000,
);
