import Sqlite from "better-sqlite3-multiple-ciphers";
import { copyFileSync } from "node:fs";

const FIXTURE_KEY = "5a".repeat(32);

/** Copies the fixture of a released database to `path`, under a phone's key, or unencrypted as a browser keeps it. */
export function copyFixture(fixture: string, path: string, key?: string) {
  copyFileSync(fixture, path);
  const copy = new Sqlite(path);
  copy.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${FIXTURE_KEY}'"`);
  copy.exec(`PRAGMA journal_mode = DELETE; PRAGMA rekey = "${key ? `x'${key}'` : ""}"`);
  copy.close();
}
