import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Platform, Share } from "react-native";
import { type Delivery, type OutgoingFile, ShareError, type TextFile } from "./outgoing-file";

const outbox = () => new Directory(Paths.cache, "outbox");

/** Where expo-print writes. A PDF stays there only if the app is stopped while printing. */
const printed = () => new Directory(Paths.cache, "Print");

let sharedAt: number | null = null;

/** Null while no file is waiting to be cleared. */
export const lastSharedAt = () => sharedAt;

export function clearSharedFiles() {
  for (const folder of [outbox(), printed()]) if (folder.exists) folder.delete();
  sharedAt = null;
}

function putInOutbox({ name, content }: OutgoingFile) {
  const file = new File(outbox(), name);
  try {
    outbox().create({ idempotent: true });
    sharedAt = Date.now();
    file.write(content);
    if (file.size === 0) throw new Error("The file is empty");
    return file;
  } catch (cause) {
    if (file.exists) file.delete();
    throw new ShareError("write", cause);
  }
}

function unavailable(cause: unknown): never {
  throw new ShareError("unavailable", cause);
}

/** This share sheet does not say what became of the file: it resolves on Cancel too. */
export async function shareFile(file: OutgoingFile) {
  if (!(await Sharing.isAvailableAsync())) throw new ShareError("unavailable");
  await Sharing.shareAsync(putInOutbox(file).uri, { mimeType: file.mimeType, UTI: file.uti }).catch(unavailable);
}

/** These end as "shared" too, and keep no file. */
const KEEP_NOTHING = ["CopyToPasteboard", "Print"].map((name) => `com.apple.UIKit.activity.${name}`);

/** React Native's own sheet reports a dismissal, but takes a file only on iOS. */
async function keepThroughSheet(file: TextFile): Promise<Delivery> {
  const { uri } = putInOutbox(file);
  const { action } = await Share.share({ url: uri }, { excludedActivityTypes: KEEP_NOTHING }).catch(unavailable);
  return action === Share.sharedAction ? "kept" : "cancelled";
}

async function keepInFolder({ name, mimeType, content }: TextFile): Promise<Delivery> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    error.code === "ERR_PICKER_CANCELLED" ? null : unavailable(error),
  );
  if (!folder) return "cancelled";
  let file: File | undefined;
  try {
    file = folder.createFile(name, mimeType);
    file.write(content);
    if ((await file.text()) !== content) throw new Error("The file does not read back");
    return "kept";
  } catch (cause) {
    if (file?.exists) file.delete();
    throw new ShareError("write", cause);
  }
}

/** Hands over a file that the person must not lose, by the route on which the system confirms it. */
export const keepFile = (file: TextFile) => (Platform.OS === "ios" ? keepThroughSheet(file) : keepInFolder(file));
