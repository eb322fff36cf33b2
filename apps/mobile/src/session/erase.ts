import { openDatabase } from "@allergy-diary/data";
import { restoreBackup } from "@allergy-diary/data/backup";
import type { LockKey, OnProgress, Restorable } from "@allergy-diary/domain/backup";
import { useDraftStore } from "~/stores/draft-store";
import { useQuickLogStore } from "~/stores/quick-log-store";
import { eraseDeviceStorage, openDeviceStorage } from "~/lib/device-storage";
import { clearSharedFiles } from "~/lib/files";
import { deviceLanguage, i18n } from "~/lib/i18n";
import { cancelAllNotifications } from "~/lib/notifications";
import { removeLogShortcut } from "~/lib/quick-actions";
import { eraseCopy, goOnWithCopy } from "./locked-copy";
import { whileClosed } from "./session";

function forgetScreens() {
  useDraftStore.setState(useDraftStore.getInitialState());
  useQuickLogStore.setState(useQuickLogStore.getInitialState());
}

const forgetLanguage = () => i18n.changeLanguage(deviceLanguage);

/** One step's failure does not spare the others. Closing the session has already emptied the caches in memory. */
async function eraseTraces(...first: (() => unknown)[]) {
  const steps = [
    ...first,
    eraseDeviceStorage,
    clearSharedFiles,
    cancelAllNotifications,
    removeLogShortcut,
    forgetScreens,
    forgetLanguage,
  ];
  const results = await Promise.allSettled(steps.map(async (step) => step()));
  const failed = results.find((result) => result.status === "rejected");
  if (failed) throw failed.reason;
}

/** Leaves the app as it was installed. */
export const eraseEverything = () => whileClosed(() => eraseTraces(eraseCopy));

/** A locked copy stays: it may be all that is left of the diary, and its passphrase may yet be remembered. */
export const eraseUnreadableDiary = () => whileClosed(eraseTraces);

/** For a diary that does not open: a backup takes its place, under new keys. `copyKey` says that it is the locked copy. */
export async function replaceUnreadableDiary(backup: Restorable, copyKey: LockKey | undefined, onProgress: OnProgress) {
  await eraseDeviceStorage();
  const db = await openDatabase((await openDeviceStorage()).driver);
  try {
    const restored = await restoreBackup(db, backup, { isLockedCopy: Boolean(copyKey) }, onProgress);
    if (copyKey) await goOnWithCopy(db, copyKey);
    return restored;
  } finally {
    await db.close();
  }
}
