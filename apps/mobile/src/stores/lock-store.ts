import { create } from "zustand";

/** Whether the device's owner has been confirmed since the app was last in the background. */
export const useLockStore = create(() => ({ isOwnerConfirmed: false }));
