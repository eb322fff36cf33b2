import { fileURLToPath } from "node:url";
import type { Page } from "playwright-core";
import { databaseWith, nodeDriver, type StoredDiary } from "../sqlite";

export const WEB_ROOT = fileURLToPath(new URL("../../../apps/mobile/dist/web", import.meta.url));

/** The service worker would copy the whole build into every fresh page, so only its own test allows it. */
export const PHONE_SCREEN = { viewport: { width: 390, height: 844 }, hasTouch: true, serviceWorkers: "block" } as const;

/** Gives the browser build a stored diary without going through its screens. */
export async function storeDiary(page: Page, origin: string, diary: StoredDiary) {
  const driver = nodeDriver();
  const db = await databaseWith(diary, driver);
  await storeDatabase(page, origin, driver.connection.serialize());
  await db.close();
}

/** The header of the diary's file, as the app first wrote it. Knowing it spares every later page that first start. */
let header: string | undefined;

export async function storeDatabase(page: Page, origin: string, file: Buffer) {
  if (!header) {
    await page.goto(origin);
    await page.getByRole("heading", { level: 1 }).waitFor();
  }
  await page.goto(`${origin}/health`);
  header ??= await page.evaluate(readHeader);
  await page.evaluate(writePool, Buffer.concat([Buffer.from(header, "base64"), file]).toString("base64"));
}

/** expo-sqlite keeps a database in a pool of the origin's private files, behind a 4,096-byte header that names it. */
async function readHeader() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const handle of pool.values()) {
    if (handle.kind !== "file") continue;
    const bytes = await (await handle.getFile()).slice(0, 4096).arrayBuffer();
    const text = String.fromCharCode(...new Uint8Array(bytes));
    if (text.includes("diary.db\0")) return btoa(text);
  }
  throw new Error("The app has not created its database");
}

/** Makes the pool anew: the diary's file, and five spare ones for journals. */
async function writePool(base64: string) {
  const root = await navigator.storage.getDirectory();
  // The page that was just left may hold its files for a moment longer.
  for (let isGone = false; !isGone;)
    isGone = await root.removeEntry("expo-sqlite", { recursive: true }).then(
      () => true,
      (error: DOMException) => error.name === "NotFoundError",
    );
  const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
  for (let spare = 1; spare <= 5; spare++) await pool.getFileHandle(`spare-${spare}`, { create: true });
  const writer = await (await pool.getFileHandle("diary", { create: true })).createWritable();
  await writer.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
  await writer.close();
}
