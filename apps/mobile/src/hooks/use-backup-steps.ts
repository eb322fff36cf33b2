import { type BackupFile, makeBackup } from "@allergy-diary/data/backup";
import { BackupError, newKey, partOf } from "@allergy-diary/domain/backup";
import { useState } from "react";
import { keepFile, shareFile } from "~/lib/files";
import { type Delivery, ShareError, type TextFile } from "~/lib/outgoing-file";
import { randomBytes } from "~/lib/random-bytes";
import { useDatabase } from "./use-database";
import { useProgress } from "./use-progress";

const ROUTES = {
  save: keepFile,
  send: (file: TextFile) => shareFile(file).then((): Delivery => "unknown"),
};
export type BackupRoute = keyof typeof ROUTES;

interface Steps {
  isPreparing?: boolean;
  /** Handed over, but only the person knows whether it was kept. */
  unconfirmed?: BackupFile;
  failure?: ShareError["reason"] | "tooLarge" | "cancelled";
}

const causeOf = (error: unknown) =>
  error instanceof ShareError ? error.reason : error instanceof BackupError ? "tooLarge" : "write";

/** Prepare, hand over, confirm. A backup counts only when the system or the person says that it was kept. */
export function useBackupSteps(onMade: () => void) {
  const db = useDatabase();
  const { share, onProgress, isShown } = useProgress();
  const [steps, setSteps] = useState<Steps>({});
  const fail = (error: unknown) => setSteps({ failure: causeOf(error) });

  async function settle(file: BackupFile, delivery: Delivery) {
    if (delivery !== "kept") return setSteps(delivery === "unknown" ? { unconfirmed: file } : { failure: "cancelled" });
    await file.confirm();
    if (isShown()) onMade();
  }

  async function make(route: BackupRoute, passphrase: string | null) {
    setSteps({ isPreparing: true });
    const key = passphrase && (await newKey({ passphrase, randomBytes, onProgress: partOf(onProgress, 0, 0.5) }));
    const sealing = key ? { key, randomBytes } : null;
    const file = await makeBackup(db, new Date(), sealing, partOf(onProgress, sealing ? 0.5 : 0, 1));
    if (!isShown()) return;
    // Not busy from here on: iOS never answers when an activity is chosen and then cancelled.
    setSteps({});
    await settle(file, await ROUTES[route]({ ...file, mimeType: "application/json", uti: "public.json" }));
  }

  function answer(isSaved: boolean) {
    if (!steps.unconfirmed) return;
    setSteps({});
    settle(steps.unconfirmed, isSaved ? "kept" : "cancelled").catch(fail);
  }

  return {
    ...steps,
    share,
    start: (route: BackupRoute, passphrase: string | null) => make(route, passphrase).catch(fail),
    answer,
  };
}
