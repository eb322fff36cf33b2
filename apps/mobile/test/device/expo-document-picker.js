import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
import { phone, phoneState } from "../support/phone";

// `fileToPick` is the content of the file that the person picks; without one they close the picker.
phoneState(() => ({ fileToPick: null }));

/** iOS hands over a copy inside the app, and Android the person's own file. */
export async function getDocumentAsync() {
  if (phone.fileToPick === null) return { canceled: true, assets: null };
  const folder = join(phone.folder, Platform.OS === "ios" ? "inbox" : "downloads");
  const path = join(folder, "picked.json");
  mkdirSync(folder, { recursive: true });
  writeFileSync(path, phone.fileToPick);
  return { canceled: false, assets: [{ uri: `file://${path}`, size: Buffer.byteLength(phone.fileToPick) }] };
}
