// Does one job on an encrypted diary, and is killed just before the job's COMMIT: DATABASE JOB
import { EMPTY_DRAFT } from "@allergy-diary/domain";
import { simulateDiary } from "../../../tools/src/simulation";
import { nodeDriver } from "../../../tools/src/sqlite";
import { MIGRATIONS, openDatabase, saveEntry } from "../src";
import { restoreBackup } from "../src/backup";
import { KEY } from "./encryption";

const [path, job] = process.argv.slice(2);
const driver = nodeDriver(path);
// With so small a cache, uncommitted pages reach the file, as they do in a large write.
await driver.exec(`${KEY}; PRAGMA cache_size = 1`);
const doomed = {
  ...driver,
  exec: (script) => (script === "COMMIT" ? process.kill(process.pid, "SIGKILL") : driver.exec(script)),
};

const jobs = {
  save: async () => saveEntry(await openDatabase(doomed), "entry-3", { ...EMPTY_DRAFT, severity: 5 }, new Date()),
  restore: async () => restoreBackup(await openDatabase(doomed), simulateDiary({ days: 2000, seed: 2 })),
  migration: () =>
    openDatabase(doomed, [...MIGRATIONS, "UPDATE entries SET record = json_remove(record, '$.symptoms')"]),
};
await jobs[job]();
