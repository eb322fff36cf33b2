import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { detect } from "jschardet";
import { readFile, stat } from "node:fs/promises";
import { Refusal } from "../refusal";

const MAX_MEGABYTES = 100;
/** What a spreadsheet writes without a byte-order mark. */
const UNMARKED = { detectEncodings: ["utf-8", "windows-1252", "windows-1251"] };

/** A file's text, with every line ending as `\n`. */
export async function readText(path: string) {
  if ((await stat(path)).size > MAX_MEGABYTES * 1e6) {
    throw new Refusal(`A CSV file may be ${MAX_MEGABYTES} MB at most. Split it, or use NetCDF for a grid.`);
  }
  const bytes = await readFile(path);
  const text = legacyHookDecode(bytes, detect(bytes, UNMARKED).encoding ?? undefined);
  if (text.includes("\0")) {
    throw new Refusal("The file is neither NetCDF nor text in an encoding that can be read. Save it as CSV in UTF-8.");
  }
  const format = /^\s*(?:(\{\s*"|\[\s*[[{])|<[?!a-z])/i.exec(text);
  if (format) throw new Refusal(`The file is ${format[1] ? "JSON" : "HTML or XML"}. Download it as CSV or NetCDF.`);
  return text.replace(/\r\n?/g, "\n");
}
