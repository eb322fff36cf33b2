import { basename } from "node:path";
import { z } from "zod";
import { type ImportSummary, loadFile } from "../import/load-file";
import { parseImportArguments, STATION_RADIUS_KM } from "../import/options";
import { Refusal, REFUSED } from "../import/refusal";
import { readSettings } from "../settings";
import { openStore, type Store } from "../store";

const USAGE = `Usage: cells import [OPTION...] FILE...   load CSV or NetCDF files
       cells prune YYYY-MM-DD             delete every day before this one

  --lat DEGREES --lon DEGREES   a station's position, for a file without one
  --source measured|forecast    for rows that do not say (forecast)
  --radius KM                   how far a station serves (${STATION_RADIUS_KM})
  --station NAME                one station of a file that holds several
  --column NAME=MEANING         what a column, taxon or variable holds: grass, birch, tempMaxC, date, ignore...
                                "*=ignore" leaves out every unknown one
  --unit NAME=UNIT              a column's or variable's unit: F, mph, in, ppb, fraction...
  --date-order dmy|mdy|ymd      for dates such as 03/04/2026
  --decimal point|comma         for numbers such as 1,234
  --year YYYY                   for dates or days of the year without one
  --zone ZONE                   for times without one: UTC (or --utc), +02:00, Europe/Vienna or local
  --daily                       each value is a whole day's, whatever time it has
  --accumulated run|day|no      rain is a total since the forecast's start, since 00 UTC, or neither
  --encoding NAME               for a file that is not UTF-8: windows-1252...
  --run TIME                    when the forecast was run, for a file that does not say
  --written TIME                when the file was written (now); it replaces no later file's values`;

const FAILED = 2;

const counted = (count: number, noun: string) => `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;

function describe(name: string, summary: ImportSummary) {
  const { fields, cells, days, firstDay, lastDay, changed, withdrawn, outdated, combined, partial, notes } = summary;
  const change = changed === 0 ? "nothing changed" : `${counted(changed, "cell-day")} changed`;
  const extent = `${counted(cells, "cell")} and ${counted(days, "day")}, ${firstDay} to ${lastDay}`;
  const loaded = cells > 0 ? `loaded ${fields.join(", ")} for ${extent}` : "holds missing values only";
  const outcomes = [
    [withdrawn, "had a value withdrawn"],
    [outdated, "kept the values of a newer run or file"],
    [combined, "combined this file's taxa or pollutants with another's"],
    [partial, "serve one station's sum, without the further taxa that another station or a forecast has"],
  ] as const;
  const told = outcomes.flatMap(([count, outcome]) => (count > 0 ? `${counted(count, "cell-day")} ${outcome}.` : []));
  return [`${name}: ${loaded}; ${change}.`, ...told, ...notes].join("\n  ");
}

/** Says how far a load has come, once it has taken long enough for anyone to wonder. */
function progressOf(name: string) {
  let shownAt = Date.now();
  return (share: number) => {
    if (Date.now() - shownAt < 2000) return;
    shownAt = Date.now();
    console.error(`${name}: ${Math.floor(share * 100)}%`);
  };
}

async function withStore(work: (store: Store) => Promise<void>) {
  const store = await openStore(readSettings());
  await work(store).finally(store.close);
}

async function importFiles(args: string[]) {
  const { files, options } = parseImportArguments(args);
  if (files.length === 0) throw new Refusal(USAGE);
  await withStore(async (store) => {
    for (const file of files) {
      const name = basename(file);
      try {
        console.log(describe(name, await loadFile(store, file, options, progressOf(name))));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        console.error(`${name}: refused, and nothing of it was stored. ${error.message}`);
        process.exitCode = REFUSED;
      }
    }
  });
}

async function prune(args: string[]) {
  const date = z.tuple([z.iso.date()]).safeParse(args).data?.[0];
  if (!date) throw new Refusal(USAGE);
  await withStore(async (store) => console.log(`Deleted ${counted(await store.prune(date), "cell-day")}.`));
}

// Node's own status for a crash is 1, which would pass for a refusal and never be tried again.
process.on("uncaughtException", (error) => {
  console.error(error);
  process.exit(FAILED);
});

const [command, ...args] = process.argv.slice(2);
try {
  if ([command, ...args].includes("--help")) console.log(USAGE);
  else if (command === "import") await importFiles(args);
  else if (command === "prune") await prune(args);
  else throw new Refusal(USAGE);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = error instanceof Refusal ? REFUSED : FAILED;
}
