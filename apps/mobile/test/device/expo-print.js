import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { phone, phoneState } from "../support/phone";

// `printer` is "working", "failing", "blank" (it leaves an empty file) or "stalled" (it never answers).
phoneState(() => ({ printer: "working", printed: [] }));

/** Writes the HTML itself where expo-print writes its PDF. */
export async function printToFileAsync({ html, ...options }) {
  if (phone.printer === "failing") throw new Error("The PDF could not be saved");
  const folder = join(phone.folder, "cache/Print");
  const path = join(folder, `${phone.printed.push(options)}.pdf`);
  mkdirSync(folder, { recursive: true });
  writeFileSync(path, phone.printer === "blank" ? "" : html);
  return phone.printer === "stalled" ? new Promise(() => {}) : { uri: `file://${path}` };
}
