import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
import { phone, phoneState } from "../support/phone";

// `savesDocument` is false when the person closes Android's "save as" dialog.
phoneState(() => ({ savesDocument: true }));

export const ResultCode = { Success: -1, Canceled: 0, FirstUser: 1 };

/** The dialog makes an empty file outside the app, unless the person picks one that is there. */
export async function startActivityAsync(action, { extra }) {
  if (Platform.OS !== "android") throw new Error("IntentLauncher.startActivityAsync is not available on ios");
  if (action !== "android.intent.action.CREATE_DOCUMENT") throw new Error("No Activity found to handle Intent");
  if (!phone.savesDocument) return { resultCode: ResultCode.Canceled };
  const path = join(phone.folder, "saved", extra["android.intent.extra.TITLE"]);
  mkdirSync(join(path, ".."), { recursive: true });
  if (!existsSync(path)) writeFileSync(path, "");
  // `data` is the whole intent as text. The extra comes from the app's own activity.
  const data = "Intent { dat=content://com.android.providers.downloads.documents/... flg=0x43 }";
  return { resultCode: ResultCode.Success, data, extra: { documentUri: `file://${path}` } };
}
