import { checkBackupSize } from "@allergy-diary/domain/backup";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

/** The chosen file's bytes, or null if the picker was closed. */
export async function pickFile(): Promise<Uint8Array | null> {
  // Any type, because messengers and drives relabel JSON files.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  try {
    checkBackupSize(assets[0].size ?? file.size);
    return await file.bytes();
  } finally {
    // iOS hands over a copy, which must not linger. Android hands over the person's own file.
    if (Platform.OS === "ios" && file.exists) file.delete();
  }
}
