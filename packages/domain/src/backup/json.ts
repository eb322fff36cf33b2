import type { Steps } from "../analysis/steps";
import { BackupError } from "./backup-error";
import { BACKUP_HEADER } from "./document";
import { slicesOf } from "./progress";

/** Parsed, `{}` takes some 30 times its length in memory. The largest real backup has fewer than these. */
const MAX_CONTAINERS = 1_500_000;
const MAX_COMMAS = 4_000_000;

const AT_A_TIME = 65_536;
const NAMES_FORMAT = new RegExp(`"format"\\s*:\\s*"${BACKUP_HEADER.format}"`);

/** Whether a file starts as the app's backups do. */
export const isBackupFile = (bytes: Uint8Array) => NAMES_FORMAT.test(String.fromCharCode(...bytes.subarray(0, 200)));

/** In any encoding that an editor might have saved it in. */
const startsAsObject = (bytes: Uint8Array) => /^[\0\s\x80-\xff]*\{/.test(String.fromCharCode(...bytes.subarray(0, 16)));

function* decode(bytes: Uint8Array): Steps<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  for (const [start, end] of slicesOf(bytes.length, AT_A_TIME)) {
    try {
      // Never flushed, so a file that ends in the middle of a character is found to be cut off, not badly encoded.
      parts.push(decoder.decode(bytes.subarray(start, end), { stream: true }));
    } catch {
      throw new BackupError(startsAsObject(bytes) ? "encoding" : "foreign");
    }
    yield;
  }
  return parts.join("");
}

/** Counts the punctuation outside strings, without building anything. */
function* survey(text: string) {
  const count = { containers: 0, commas: 0, unclosed: 0 };
  let [at, inString] = [0, false];
  function readUpTo(end: number) {
    for (; at < end; at++) {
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
  }
  for (const [, end] of slicesOf(text.length, AT_A_TIME)) yield readUpTo(end);
  return count;
}

function* isTooDense(text: string): Steps<boolean> {
  if (text.length <= 2 * MAX_CONTAINERS) return false;
  const { containers, commas } = yield* survey(text);
  return containers > MAX_CONTAINERS || commas > MAX_COMMAS;
}

function* refusal(text: string, damage: string): Steps<BackupError> {
  const opening = `{"format":"${BACKUP_HEADER.format}"`;
  if (text.length < 100 && opening.startsWith(text.replace(/\s/g, ""))) return new BackupError("cutOff");
  if (!NAMES_FORMAT.test(text)) return new BackupError("foreign");
  return (yield* survey(text)).unclosed > 0 ? new BackupError("cutOff") : new BackupError("damaged", damage);
}

export function* parseJson(bytes: Uint8Array): Steps<unknown> {
  const text = yield* decode(bytes);
  if (yield* isTooDense(text)) throw yield* refusal(text, "it holds more records than a diary can");
  try {
    return JSON.parse(text);
  } catch {
    throw yield* refusal(text, "its text is garbled");
  }
}
