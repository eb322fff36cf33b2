import { readFileSync } from "node:fs";
import { phone, phoneState } from "../support/phone";

// `shareAnswer` is what the person does on the sheet: "send", "cancel", or "abandon" an activity that they had chosen.
phoneState(() => ({ canShare: true, shareAnswer: "send", shared: [] }));

/** Whether the file was sent. */
export function showShareSheet(uri, options) {
  if (phone.shareAnswer !== "send") return false;
  phone.shared.push({ uri, ...options, bytes: readFileSync(uri.replace("file://", "")) });
  return true;
}

export const isAvailableAsync = async () => phone.canShare;

/** It resolves alike whatever the person did. */
export const shareAsync = async (uri, options) => void showShareSheet(uri, options);
