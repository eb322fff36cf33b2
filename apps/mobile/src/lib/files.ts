import { Directory, File, Paths } from "expo-file-system";
import { ResultCode, startActivityAsync } from "expo-intent-launcher";
import * as Sharing from "expo-sharing";
import { Platform, Share } from "react-native";
import { type Delivery, type OutgoingFile, ShareError, type TextFile } from "./outgoing-file";

const outbox = () => new Directory(Paths.cache, "outbox");

/** Where expo-print writes. A PDF stays there only if the app is stopped while printing. */
const printed = () => new Directory(Paths.cache, "Print");

/** `isDue` is handed each file's own time, which outlives the process. */
export function clearSharedFiles(isDue: (sharedAt: number) => boolean = () => true) {
  for (const folder of [outbox(), printed()])
    for (const item of folder.exists ? folder.list() : [])
      if (isDue(item instanceof File ? (item.lastModified ?? 0) : 0)) item.delete();
}

function putInOutbox({ name, content }: OutgoingFile) {
  const file = new File(outbox(), name);
  try {
    outbox().create({ idempotent: true });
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

/** Android's "save as" dialog grants this one file, and not for good. */
async function keepAsDocument({ name, mimeType, content }: TextFile): Promise<Delivery> {
  const { resultCode, extra } = await startActivityAsync("android.intent.action.CREATE_DOCUMENT", {
    type: mimeType,
    category: "android.intent.category.OPENABLE",
    extra: { "android.intent.extra.TITLE": name },
  }).catch(unavailable);
  if (resultCode !== ResultCode.Success) return "cancelled";
  // Put there by plugins/with-one-file-access.ts.
  const { documentUri } = (extra ?? {}) as { documentUri?: string };
  const file = new File(documentUri ?? unavailable(null));
  try {
    // Writing over a longer file may leave its end standing. JSON ignores the spaces that cover it.
    const padded = content.padEnd(file.size);
    file.write(padded);
    if ((await file.text()) !== padded) throw new Error("The file does not read back");
    return "kept";
  } catch (cause) {
    if (file.exists) file.delete();
    throw new ShareError("write", cause);
  }
}

/** Hands over a file that the person must not lose, by the route on which the system confirms it. */
export const keepFile = (file: TextFile) => (Platform.OS === "ios" ? keepThroughSheet(file) : keepAsDocument(file));
