import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { i18n } from "./i18n";

export const CAN_LOCK: boolean = true;

/** Asks for the device's biometrics, with its passcode as the fallback. */
export async function checkOwner(): Promise<"confirmed" | "refused" | "noPasscode"> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "noPasscode";
    const prompt = { promptMessage: i18n.t("privacy:lock.prompt"), cancelLabel: i18n.t("actions.cancel") };
    return (await authenticateAsync(prompt)).success ? "confirmed" : "refused";
  } catch {
    return "refused";
  }
}
