import { type Database, openDatabase, OpenError, profileQuery } from "@allergy-diary/data";
import type { QueryClient } from "@tanstack/react-query";
import { useSessionStore } from "~/stores/session-store";
import { openDeviceStorage } from "./device-storage";
import { i18n } from "./i18n";
import { openQueryCache } from "./query-cache";

/** The open diary. Screens and the background task share one. */
export interface Session {
  db: Database;
  queryClient: QueryClient;
  close(): Promise<void>;
}

let opening: Promise<Session | null> | undefined;

async function open(): Promise<Session> {
  const { driver, cache } = await openDeviceStorage();
  const db = await openDatabase(driver);
  const { queryClient, close: closeCache } = await openQueryCache(db, cache);
  const profile = await queryClient.fetchQuery(profileQuery(db));
  if (profile) await i18n.changeLanguage(profile.language);
  return {
    db,
    queryClient,
    close() {
      closeCache();
      return db.close();
    },
  };
}

/** Null if the diary cannot be opened; the session store then holds the reason, and another call tries again. */
export function openSession() {
  opening ??= open().then(
    (session) => {
      useSessionStore.setState({ session, failure: null });
      return session;
    },
    (error: unknown) => {
      opening = undefined;
      useSessionStore.setState({ failure: error instanceof OpenError ? error.reason : "storage" });
      return null;
    },
  );
  return opening;
}

export async function closeSession() {
  const session = await opening;
  opening = undefined;
  useSessionStore.setState({ session: null, failure: null });
  await session?.close();
}
