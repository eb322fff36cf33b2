import type { LockKey } from "@allergy-diary/domain/backup";
import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { ON_THIS_DEVICE } from "./device-keys";

export const CAN_KEEP_COPY: boolean = true;

const KEY_ITEM = "copy-key";

/** The one file that Android's backup rules name. iOS backs up the whole folder. */
const copy = () => new File(Paths.document, "allergy-diary-copy.json");

/** No backup takes the cache, so none can carry off half a copy. */
const draft = () => new File(Paths.cache, "copy-draft");

export const hasCopy = () => copy().exists;

export const copySize = () => (hasCopy() ? copy().size : 0);

export const readCopy = (): Promise<Uint8Array> => copy().bytes();

export async function readCopyKey() {
  const stored = await SecureStore.getItemAsync(KEY_ITEM, ON_THIS_DEVICE);
  return stored ? (JSON.parse(stored) as LockKey) : null;
}

export const storeCopyKey = (key: LockKey) => SecureStore.setItemAsync(KEY_ITEM, JSON.stringify(key), ON_THIS_DEVICE);

function remove(file: File) {
  if (file.exists) file.delete();
}

/** The old copy stays until the new one is whole, and its key, if that is new, is stored. The text is ASCII. */
export async function replaceCopy(text: string, newKey?: LockKey) {
  try {
    draft().write(text);
    if (draft().size !== text.length) throw new Error("The copy was cut short");
    if (newKey) await storeCopyKey(newKey);
    draft().moveSync(copy(), { overwrite: true });
  } finally {
    remove(draft());
  }
}

export async function deleteCopy() {
  [copy(), draft()].forEach(remove);
  await SecureStore.deleteItemAsync(KEY_ITEM, ON_THIS_DEVICE);
}
