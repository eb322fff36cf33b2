import { readFileSync } from "node:fs";
import { phone, phoneState } from "../support/phone";

phoneState(() => ({ canShare: true, shared: [] }));

export const isAvailableAsync = async () => phone.canShare;

export async function shareAsync(uri, options) {
  phone.shared.push({ uri, ...options, bytes: readFileSync(uri.replace("file://", "")) });
}
