export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The same type as iOS names it. */
  uti: string;
  content: string | Uint8Array;
}

export type TextFile = OutgoingFile & { content: string };

/** What the system says became of a file. */
export type Delivery = "kept" | "cancelled" | "unknown";

export class ShareError extends Error {
  constructor(
    readonly reason: "write" | "unavailable",
    cause?: unknown,
  ) {
    super(`The file was not shared: ${reason}`, { cause });
  }
}
