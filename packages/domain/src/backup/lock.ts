import { equalBytes } from "@noble/ciphers/utils.js";
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { base64 } from "@scure/base";
import { z } from "zod";
import type { Steps } from "../analysis/steps";
import { characterCount } from "../text";
import { BackupError } from "./backup-error";
import { decodeBase64, decrypt, encrypt } from "./cipher";
import type { OnProgress } from "./progress";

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

/** What a passphrase and a salt come to. With it a file is locked or opened without waiting for scrypt. */
export type LockKey = Pick<Lock, "N" | "salt" | "check"> & { secret: string };

/** A cryptographic source. */
export type RandomBytes = (count: number) => Uint8Array;

export interface Locking {
  passphrase: string;
  randomBytes: RandomBytes;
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

async function deriveKey(passphrase: string, salt: string, N: number, onProgress?: OnProgress): Promise<LockKey> {
  const options = { N, r: 8, p: 1, dkLen: 48, asyncTick: 50, onProgress };
  const bytes = await scryptAsync(tidy(passphrase), decodeBase64(salt), options);
  return { N, salt, secret: base64.encode(bytes.subarray(0, 32)), check: base64.encode(bytes.subarray(32)) };
}

export const newKey = ({ passphrase, randomBytes, onProgress, cost = DEFAULT_COST }: Locking) =>
  deriveKey(passphrase, base64.encode(randomBytes(16)), cost, onProgress);

/** The key of a locked file, or of a stored key. It rejects if the passphrase is wrong. */
export async function keyFor(lock: Omit<LockKey, "secret">, passphrase: string, onProgress?: OnProgress) {
  const key = await deriveKey(passphrase, lock.salt, lock.N, onProgress);
  if (!equalBytes(decodeBase64(key.check), decodeBase64(lock.check))) throw new BackupError("wrongPassphrase");
  return key;
}

/** Each file gets a nonce of its own, since one key locks many. */
export function* lock(plain: Uint8Array, key: LockKey, randomBytes: RandomBytes, onProgress?: OnProgress): Steps<Lock> {
  const { N, salt, check, secret } = key;
  const nonce = randomBytes(24);
  const data = yield* encrypt(base64.decode(secret), nonce, plain, onProgress);
  return { kdf: "scrypt", N, r: 8, p: 1, salt, check, cipher: "xchacha20-poly1305", nonce: base64.encode(nonce), data };
}

export const unlock = ({ nonce, data }: Lock, { secret }: LockKey, onProgress?: OnProgress) =>
  decrypt(base64.decode(secret), decodeBase64(nonce), data, onProgress);
