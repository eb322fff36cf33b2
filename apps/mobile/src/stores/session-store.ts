import type { OpenFailure } from "@allergy-diary/data";
import { create } from "zustand";
import type { Session } from "~/lib/session";

/** Both are null while the diary opens. */
export const useSessionStore = create<{ session: Session | null; failure: OpenFailure | null }>(() => ({
  session: null,
  failure: null,
}));
