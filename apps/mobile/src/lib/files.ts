import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { type OutgoingFile, ShareError } from "./outgoing-file";

const outbox = () => new Directory(Paths.cache, "outbox");

/** Where expo-print writes. A PDF stays there only if the app is stopped while printing. */
const printed = () => new Directory(Paths.cache, "Print");

/** A receiving app may read a file after the share sheet has closed, so files stay until this is next called. */
export function clearSharedFiles() {
  for (const folder of [outbox(), printed()]) if (folder.exists) folder.delete();
}

export async function shareFile({ name, mimeType, uti, content }: OutgoingFile) {
  if (!(await Sharing.isAvailableAsync())) throw new ShareError("unavailable");
  const file = new File(outbox(), name);
  try {
    outbox().create({ idempotent: true });
    file.write(content);
    if (file.size === 0) throw new Error("The file is empty");
  } catch (cause) {
    if (file.exists) file.delete();
    throw new ShareError("write", cause);
  }
  await Sharing.shareAsync(file.uri, { mimeType, UTI: uti }).catch((cause: unknown) => {
    throw new ShareError("unavailable", cause);
  });
}
