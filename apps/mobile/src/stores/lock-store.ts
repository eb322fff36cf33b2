import { appState } from "@allergy-diary/data";
import { create } from "zustand";

export const appLockSetting = appState("appLock", false);

/** Whether the device's owner has been confirmed since the app was last in the background. */
export const useLockStore = create(() => ({ isOwnerConfirmed: false }));
