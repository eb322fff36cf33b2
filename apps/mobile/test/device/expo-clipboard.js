import { phone, phoneState } from "../support/phone";

phoneState(() => ({ clipboard: "" }));

export async function setStringAsync(text) {
  phone.clipboard = text;
  return true;
}
