import { fileURLToPath } from "node:url";
import type { Page } from "playwright-core";
import { databaseWith, nodeDriver, type StoredDiary } from "../sqlite";

export const WEB_ROOT = fileURLToPath(new URL("../../../apps/mobile/dist/web", import.meta.url));

export const PHONE_SCREEN = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** Gives the browser build a stored diary without going through its screens. */
export async function storeDiary(page: Page, origin: string, diary: StoredDiary) {
  const driver = nodeDriver();
  const db = await databaseWith(diary, driver);
  await storeDatabase(page, origin, driver.connection.serialize());
  await db.close();
}

export async function storeDatabase(page: Page, origin: string, file: Buffer) {
  await page.goto(origin);
  await page.getByRole("heading", { level: 1 }).waitFor();
  await page.goto(`${origin}/health`);
  await page.evaluate(replaceDatabase, file.toString("base64"));
}

/**
 * expo-sqlite keeps a database in a file of the origin's private file system, behind a 4,096-byte header that names it.
 * The bytes after the header are replaced.
 */
export async function replaceDatabase(base64: string) {
  const HEADER = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const handle of pool.values()) {
    if (handle.kind !== "file") continue;
    const header = await (await handle.getFile()).slice(0, HEADER).arrayBuffer();
    if (!new TextDecoder().decode(header).includes("diary.db\0")) continue;
    // The page that was just left may hold the file for a moment longer.
    for (;;) {
      const writer = await handle.createWritable().catch(() => null);
      if (!writer) continue;
      await writer.write(new Blob([header, Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]));
      await writer.close();
      return;
    }
  }
  throw new Error("The app has not created its database");
}
