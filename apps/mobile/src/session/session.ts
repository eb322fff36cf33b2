import { openDatabase, OpenError, profileQuery } from "@allergy-diary/data";
import { whereaboutsQuery } from "@allergy-diary/data/conditions";
import { type Session, useSessionStore } from "~/stores/session-store";
import { openDeviceStorage } from "~/lib/device-storage";
import { noteFailure } from "~/lib/failure-log";
import { i18n } from "~/lib/i18n";
import { openQueryCache } from "./query-cache";
import { closeRequestLog, openRequestLog } from "./request-log";

let opening: Promise<Session | null> | undefined;

async function open(): Promise<Session> {
  const { driver, cache } = await openDeviceStorage();
  const db = await openDatabase(driver);
  const { queryClient, close: closeCache } = await openQueryCache(db, cache);
  function close() {
    closeRequestLog();
    closeCache();
    return db.close();
  }
  try {
    openRequestLog(cache);
    const profile = await queryClient.fetchQuery(profileQuery(db));
    if (profile) await i18n.changeLanguage(profile.language);
    // Or Home would show home for a moment, on a trip.
    await queryClient.prefetchQuery(whereaboutsQuery(db));
    return { db, queryClient, close };
  } catch (error) {
    await close();
    throw error;
  }
}

async function openAndPublish() {
  try {
    const session = await open();
    useSessionStore.setState({ session, failure: null });
    return session;
  } catch (error) {
    opening = undefined;
    noteFailure("opening", error);
    useSessionStore.setState({ failure: error instanceof OpenError ? error.reason : "storage" });
    return null;
  }
}

async function closeAndWithdraw(current: typeof opening) {
  const session = await current;
  useSessionStore.setState({ session: null, failure: null });
  await session?.close();
}

/** Null if the diary cannot be opened; the session store then holds the reason, and another call tries again. */
export const openSession = () => (opening ??= openAndPublish());

export async function closeSession() {
  await closeAndWithdraw(opening);
  opening = undefined;
}

/** Closes the diary, does `work`, and opens it again even if that failed. Whoever asks for the diary meanwhile waits. */
export async function whileClosed(work: () => Promise<void>) {
  const done = closeAndWithdraw(opening).finally(work);
  opening = done.then(openAndPublish, openAndPublish);
  await opening;
  await done;
}
