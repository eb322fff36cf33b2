import type { Delivery, OutgoingFile, TextFile } from "./outgoing-file";

const downloads = new Set<string>();

let sharedAt: number | null = null;

/** Null while no file is waiting to be cleared. */
export const lastSharedAt = () => sharedAt;

export function clearSharedFiles() {
  downloads.forEach((url) => URL.revokeObjectURL(url));
  downloads.clear();
  sharedAt = null;
}

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile) {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  downloads.add(href);
  sharedAt = Date.now();
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

/** A page is not told whether a download was saved. */
export const keepFile = (file: TextFile) => shareFile(file).then((): Delivery => "unknown");
