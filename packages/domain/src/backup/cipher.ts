import { poly1305 } from "@noble/ciphers/_poly1305.js";
import { xchacha20 } from "@noble/ciphers/chacha.js";
import { equalBytes } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";
import type { Steps } from "../analysis/steps";
import { BackupError } from "./backup-error";
import { type OnProgress, partOf, slicesOf } from "./progress";

// XChaCha20-Poly1305 as in RFC 8439, section 2.8, a slice at a time. The library's single call gives the same bytes,
// but would hold a phone still for seconds.

const BLOCK = 64;
const TAG = 16;
/** Whole blocks of the cipher, and whole groups of base64. */
const SLICE = 3 * BLOCK * 128;

const altered = () => new BackupError("damaged", "its locked part has been altered");

export function decodeBase64(text: string) {
  try {
    return base64.decode(text);
  } catch {
    throw altered();
  }
}

/** The first block of the stream keys the tag, and the text takes those after it. */
function* applyStream(key: Uint8Array, nonce: Uint8Array, from: Uint8Array, to: Uint8Array, onProgress: OnProgress) {
  for (const [start, end] of slicesOf(from.length, SLICE)) {
    to.set(xchacha20(key, nonce, from.subarray(start, end), undefined, 1 + start / BLOCK), start);
    yield onProgress(end / from.length);
  }
}

function* tagOf(key: Uint8Array, nonce: Uint8Array, encrypted: Uint8Array): Steps<Uint8Array> {
  const mac = poly1305.create(xchacha20(key, nonce, new Uint8Array(32)));
  for (const [start, end] of slicesOf(encrypted.length, SLICE)) yield void mac.update(encrypted.subarray(start, end));
  const lengths = new Uint8Array(16);
  new DataView(lengths.buffer).setUint32(8, encrypted.length, true);
  mac.update(new Uint8Array(-encrypted.length & 15));
  mac.update(lengths);
  return mac.digest();
}

/** The encrypted bytes and their tag, in base64. */
export function* encrypt(
  key: Uint8Array,
  nonce: Uint8Array,
  plain: Uint8Array,
  onProgress?: OnProgress,
): Steps<string> {
  const sealed = new Uint8Array(plain.length + TAG);
  yield* applyStream(key, nonce, plain, sealed, partOf(onProgress, 0, 0.5));
  sealed.set(yield* tagOf(key, nonce, sealed.subarray(0, -TAG)), plain.length);
  const parts: string[] = [];
  for (const [start, end] of slicesOf(sealed.length, SLICE)) {
    parts.push(base64.encode(sealed.subarray(start, end)));
    yield onProgress?.(0.5 + end / sealed.length / 2);
  }
  return parts.join("");
}

export function* decrypt(key: Uint8Array, nonce: Uint8Array, text: string, onProgress?: OnProgress): Steps<Uint8Array> {
  const room = new Uint8Array(Math.ceil(text.length * 0.75));
  let length = 0;
  for (const [start, end] of slicesOf(text.length, SLICE)) {
    const bytes = decodeBase64(text.slice(start, end));
    room.set(bytes, length);
    length += bytes.length;
    yield onProgress?.(end / text.length / 2);
  }
  if (length < TAG) throw altered();
  const body = room.subarray(0, length - TAG);
  if (!equalBytes(yield* tagOf(key, nonce, body), room.subarray(length - TAG, length))) throw altered();
  yield* applyStream(key, nonce, body, body, partOf(onProgress, 0.5, 1));
  return body;
}
