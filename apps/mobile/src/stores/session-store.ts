import type { Database, OpenFailure } from "@allergy-diary/data";
import type { QueryClient } from "@tanstack/react-query";
import { create } from "zustand";

/** The open diary. Screens and the background task share one. */
export interface Session {
  db: Database;
  queryClient: QueryClient;
  close(): Promise<void>;
}

/** Both are null while the diary opens. */
export const useSessionStore = create<{ session: Session | null; failure: OpenFailure | null }>(() => ({
  session: null,
  failure: null,
}));
