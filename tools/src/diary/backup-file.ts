import { type Backup, backupSchema } from "@allergy-diary/domain/backup";
import { readFile } from "node:fs/promises";

export async function readBackupFile(path: string): Promise<Backup> {
  return backupSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
}
