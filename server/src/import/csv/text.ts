import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { readFile, stat } from "node:fs/promises";
import type { ImportOptions } from "../options";
import { Refusal } from "../refusal";

const MAX_BYTES = 100_000_000;

/** A file's text, with every line ending as `\n`. */
export async function readText(path: string, { encoding }: ImportOptions) {
  if ((await stat(path)).size > MAX_BYTES) throw new Refusal("A CSV file may be 100 MB. Split it, or use NetCDF.");
  const text = legacyHookDecode(await readFile(path), encoding);
  if (text.includes("\0")) throw new Refusal("The file is neither NetCDF nor UTF-8 text. Name its --encoding.");
  const format = /^\s*(?:(\{\s*"|\[\s*[[{])|<[?!a-z])/i.exec(text);
  if (format) throw new Refusal(`The file is ${format[1] ? "JSON" : "HTML or XML"}. Download it as CSV or NetCDF.`);
  return text.replace(/\r\n?/g, "\n");
}
