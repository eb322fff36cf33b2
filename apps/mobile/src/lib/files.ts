import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { type OutgoingFile, ShareError } from "./outgoing-file";

const outbox = () => new Directory(Paths.cache, "outbox");

/** A receiving app may read a file after the share sheet has closed, so files stay until this is next called. */
export function clearSharedFiles() {
  if (outbox().exists) outbox().delete();
}

export async function shareFile({ name, mimeType, uti, content }: OutgoingFile) {
  if (!(await Sharing.isAvailableAsync())) throw new ShareError("unavailable");
  const file = new File(outbox(), name);
  try {
    outbox().create({ idempotent: true });
    file.write(content);
  } catch (cause) {
    if (file.exists) file.delete();
    throw new ShareError("write", cause);
  }
  await Sharing.shareAsync(file.uri, { mimeType, UTI: uti }).catch((cause: unknown) => {
    throw new ShareError("unavailable", cause);
  });
}
