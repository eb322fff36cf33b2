import type { Delivery, OutgoingFile, TextFile } from "./outgoing-file";

const downloads = new Map<string, number>();

export function clearSharedFiles(isDue: (sharedAt: number) => boolean = () => true) {
  for (const [url, sharedAt] of downloads) {
    if (!isDue(sharedAt)) continue;
    URL.revokeObjectURL(url);
    downloads.delete(url);
  }
}

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile) {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  downloads.set(href, Date.now());
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

/** A page is not told whether a download was saved. */
export const keepFile = (file: TextFile) => shareFile(file).then((): Delivery => "unknown");
