import { nodeDriver } from "../../../tools/src/sqlite";
import { readHoldings } from "../src/backup";

/** Makes a Node connection read and write SQLCipher 4's format, as the phone does. */
export const KEY = `PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${"5a".repeat(32)}'"`;

export async function encrypted(path) {
  const driver = nodeDriver(path);
  await driver.exec(KEY);
  return driver;
}

export async function holdingsOf(db) {
  const holdings = await readHoldings(db);
  await db.close();
  return holdings;
}
