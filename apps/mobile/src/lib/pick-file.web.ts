import { checkBackupSize } from "@allergy-diary/domain/backup";
import { getDocumentAsync } from "expo-document-picker";

export async function pickFile(): Promise<Uint8Array | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]?.file) return null;
  const { file, uri } = assets[0];
  URL.revokeObjectURL(uri);
  checkBackupSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
