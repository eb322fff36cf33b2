import { BackupError } from "./backup-error";
import { BACKUP_HEADER } from "./document";

/** Parsed, `{}` takes some 30 times its length in memory. The largest real backup has fewer than these. */
const MAX_CONTAINERS = 1_500_000;
const MAX_COMMAS = 4_000_000;

function decode(bytes: Uint8Array) {
  try {
    // With `stream`, a file that ends in the middle of a character is found to be cut off, not badly encoded.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError("encoding");
  }
}

/** Counts the punctuation outside strings, without building anything. */
function survey(text: string) {
  const count = { containers: 0, commas: 0, unclosed: 0 };
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === "\\") at++;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === ",") count.commas++;
    else if (character === "}" || character === "]") count.unclosed--;
    else if (character === "{" || character === "[") {
      count.containers++;
      count.unclosed++;
    }
  }
  return count;
}

function isTooDense(text: string) {
  if (text.length <= 2 * MAX_CONTAINERS) return false;
  const { containers, commas } = survey(text);
  return containers > MAX_CONTAINERS || commas > MAX_COMMAS;
}

function refusal(text: string, damage: string) {
  const opening = `{"format":"${BACKUP_HEADER.format}"`;
  if (text.length < 100 && opening.startsWith(text.replace(/\s/g, ""))) return new BackupError("cutOff");
  if (!new RegExp(`"format"\\s*:\\s*"${BACKUP_HEADER.format}"`).test(text)) return new BackupError("foreign");
  return survey(text).unclosed > 0 ? new BackupError("cutOff") : new BackupError("damaged", damage);
}

export function parseJson(bytes: Uint8Array): unknown {
  const text = decode(bytes);
  if (isTooDense(text)) throw refusal(text, "it holds more records than a diary can");
  try {
    return JSON.parse(text);
  } catch {
    throw refusal(text, "its text is garbled");
  }
}
