import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { Platform } from "react-native";
import withBackupRules from "../../plugins/with-backup-rules";
import { quit } from "./app";
import { phone, resetPhone } from "./phone";

const documents = join(phone.folder, "documents");

/** Android takes what the generated rules include. Its `file` domain is Expo's folder of documents. */
async function androidCarries(route) {
  const platformProjectRoot = join(phone.folder, "android");
  await withBackupRules({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
  const rules = readFileSync(join(platformProjectRoot, "app/src/main/res/xml/data_extraction.xml"), "utf8");
  const included = [...rules.split(route)[1].matchAll(/<include domain="file" path="([^"]+)"/g)];
  return (path) => included.some(([, name]) => `${path}/`.startsWith(`${join(documents, name)}/`));
}

/** iOS takes all documents, and of the Keychain only what may leave the device. */
const iosCarries = (path) => path.startsWith(documents);

/** Moves to another phone through the system's backup, and returns the files that it carried. */
export async function moveToNewPhone(route = "cloud-backup") {
  await quit();
  const carries = Platform.OS === "ios" ? iosCarries : await androidCarries(route);
  const files = phone.files().filter(({ path }) => carries(path));
  const keys = [...phone.secureStore].filter(
    ([, { options }]) => Platform.OS === "ios" && !/ThisDeviceOnly/.test(options?.keychainAccessible),
  );
  resetPhone();
  for (const { path, bytes } of files) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
  }
  phone.secureStore = new Map(keys);
  return files;
}
