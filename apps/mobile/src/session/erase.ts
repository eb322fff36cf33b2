import { openDatabase } from "@allergy-diary/data";
import { restoreBackup } from "@allergy-diary/data/backup";
import type { Restorable } from "@allergy-diary/domain/backup";
import { useDraftStore } from "~/stores/draft-store";
import { useQuickLogStore } from "~/stores/quick-log-store";
import { eraseDeviceStorage, openDeviceStorage } from "~/lib/device-storage";
import { clearSharedFiles } from "~/lib/files";
import { deviceLanguage, i18n } from "~/lib/i18n";
import { cancelAllNotifications } from "~/lib/notifications";
import { removeLogShortcut } from "~/lib/quick-actions";
import { whileClosed } from "./session";

function forgetScreens() {
  useDraftStore.setState(useDraftStore.getInitialState());
  useQuickLogStore.setState(useQuickLogStore.getInitialState());
}

const forgetLanguage = () => i18n.changeLanguage(deviceLanguage);

/** One step's failure does not spare the others. Closing the session has already emptied the caches in memory. */
async function eraseTraces() {
  const steps = [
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
export const eraseEverything = () => whileClosed(eraseTraces);

/** For a diary that does not open: a backup takes its place, under new keys. */
export async function replaceUnreadableDiary(backup: Restorable) {
  await eraseDeviceStorage();
  const db = await openDatabase((await openDeviceStorage()).driver);
  try {
    return await restoreBackup(db, backup);
  } finally {
    await db.close();
  }
}
