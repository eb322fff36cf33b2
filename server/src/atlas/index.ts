import type { Point } from "@allergy-diary/domain";
import Database from "better-sqlite3";
import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, renameSync, rmSync } from "node:fs";
import { dirname } from "node:path";
import { inflateSync } from "node:zlib";
import { ATLAS_FILE } from "../locations";
import { cellAt } from "../store/grid";
import { prepareSearch } from "./search";
import { decodeElevation, SEA } from "./terrain";

/** Builds the atlas unless it is there. Servers that start together each finish their own and one of them stays. */
export async function ensureAtlas(log: (message: string) => void) {
  if (existsSync(ATLAS_FILE)) return;
  log("Indexing the world's towns. This happens once.");
  const { buildAtlas } = await import("./build");
  const draft = `${ATLAS_FILE}.${randomUUID()}`;
  mkdirSync(dirname(ATLAS_FILE), { recursive: true });
  try {
    buildAtlas(draft);
    renameSync(draft, ATLAS_FILE);
  } finally {
    rmSync(draft, { force: true });
  }
}

/** The world's towns and terrain. It never changes, so it lives with the code and not in the data folder. */
export function openAtlas() {
  const db = new Database(ATLAS_FILE, { readonly: true });
  const terrain = inflateSync(db.prepare("select bytes from terrain").pluck().get() as Buffer);
  const position = db.prepare<[number], Point>("select lat, lon from towns where id = ?");
  return {
    search: prepareSearch(db),
    locate: (providerId: string) => (/^\d+$/.test(providerId) ? position.get(Number(providerId)) : undefined),
    /** Metres, or null at sea. */
    elevationAt: (point: Point) => decodeElevation(terrain[cellAt(point)] ?? SEA),
    close: () => db.close(),
  };
}

export type Atlas = ReturnType<typeof openAtlas>;
