import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { ImportError } from "./import-error";

const MAX_BYTES = 50_000_000;

/** Call this before reading a file, so that a huge one is refused at once. */
export function checkImportSize(bytes: number) {
  if (bytes > MAX_BYTES) throw new ImportError("tooLarge");
}

/** Whether a file starts like a table: with separators in plain text. */
export function isTable(bytes: Uint8Array) {
  const start = legacyHookDecode(bytes.subarray(0, 2000));
  return /[,;\t|]/.test(start) && !/^\s*[{[<%]/.test(start) && !start.includes("\0");
}

/** Throws an `ImportError` for what cannot be a table. */
export function textOf(bytes: Uint8Array) {
  checkImportSize(bytes.length);
  const text = legacyHookDecode(bytes);
  const start = text.slice(0, 200).trimStart();
  if (start.startsWith("PK\x03\x04") || start.startsWith("\ufffd\ufffd\x11")) throw new ImportError("workbook");
  if (/^\{\s*"format"\s*:\s*"allergy-diary"/.test(start)) throw new ImportError("backup");
  if (/^(%PDF|\{\s*["\\]|\[\s*[[{]|<[?!a-z])/i.test(start) || text.includes("\0")) throw new ImportError("notTable");
  if (text.includes("\ufffd")) throw new ImportError("encoding");
  if (!/[^\s,;]/.test(text)) throw new ImportError("empty");
  return text;
}
