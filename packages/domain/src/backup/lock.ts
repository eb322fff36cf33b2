import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { equalBytes } from "@noble/ciphers/utils.js";
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { base64 } from "@scure/base";
import { z } from "zod";
import { characterCount } from "../text";
import { BackupError } from "./backup-error";

export const MIN_PASSPHRASE_LENGTH = 10;

/** scrypt's N. With r = 8 it takes 32 MB, and some seconds on a phone, whose JavaScript is only interpreted. */
const DEFAULT_COST = 2 ** 15;
/** A file cannot make the phone spend more than 128 MB on its key. */
const COSTS = Array.from({ length: 8 }, (_, step) => 2 ** (10 + step));

export const lockSchema = z.object({
  kdf: z.literal("scrypt"),
  N: z.literal(COSTS),
  r: z.literal(8),
  p: z.literal(1),
  salt: z.base64().length(24),
  /** Derived with the key. It tells a wrong passphrase from damaged data. */
  check: z.base64().length(24),
  cipher: z.literal("xchacha20-poly1305"),
  nonce: z.base64().length(32),
  data: z.string(),
});
export type Lock = z.infer<typeof lockSchema>;

/** Called with the share of the work that is done, from 0 to 1. Throwing from it stops the work. */
export type OnProgress = (share: number) => void;

export interface Locking {
  passphrase: string;
  /** A cryptographic source. */
  randomBytes: (count: number) => Uint8Array;
  onProgress?: OnProgress;
  cost?: number;
}

/** Keyboards differ in how they compose accents, and add a space after a suggested word. */
const tidy = (passphrase: string) => passphrase.normalize("NFKC").trim();

export type PassphraseProblem = "tooShort" | "mismatch";

export function passphraseProblem(passphrase: string, repeated: string): PassphraseProblem | null {
  if (characterCount(tidy(passphrase)) < MIN_PASSPHRASE_LENGTH) return "tooShort";
  return tidy(passphrase) === tidy(repeated) ? null : "mismatch";
}

async function deriveKey(passphrase: string, salt: Uint8Array, N: number, onProgress?: OnProgress) {
  const bytes = await scryptAsync(tidy(passphrase), salt, { N, r: 8, p: 1, dkLen: 48, asyncTick: 50, onProgress });
  return { key: bytes.subarray(0, 32), check: bytes.subarray(32) };
}

export async function lock(plain: Uint8Array, { passphrase, randomBytes, onProgress, cost }: Locking): Promise<Lock> {
  const [N, salt, nonce] = [cost ?? DEFAULT_COST, randomBytes(16), randomBytes(24)];
  const { key, check } = await deriveKey(passphrase, salt, N, onProgress);
  return {
    kdf: "scrypt",
    N,
    r: 8,
    p: 1,
    salt: base64.encode(salt),
    check: base64.encode(check),
    cipher: "xchacha20-poly1305",
    nonce: base64.encode(nonce),
    data: base64.encode(xchacha20poly1305(key, nonce).encrypt(plain)),
  };
}

function orDamaged<Result>(work: () => Result) {
  try {
    return work();
  } catch {
    throw new BackupError("damaged", "its locked part has been altered");
  }
}

export async function unlock(locked: Lock, passphrase: string, onProgress?: OnProgress): Promise<Uint8Array> {
  const decode = (text: string) => orDamaged(() => base64.decode(text));
  const { key, check } = await deriveKey(passphrase, decode(locked.salt), locked.N, onProgress);
  if (!equalBytes(check, decode(locked.check))) throw new BackupError("wrongPassphrase");
  return orDamaged(() => xchacha20poly1305(key, decode(locked.nonce)).decrypt(decode(locked.data)));
}
