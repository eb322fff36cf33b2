import { localTimestamp } from "@allergy-diary/domain";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createMMKV } from "react-native-mmkv";
import { describeError } from "./describe-error";

export interface Failure {
  /** A job's name, `opening`, `screen` or `reminder`. */
  where: string;
  what: string;
  lastAt: string;
  times: number;
}

const FAILURES_KEPT = 10;
const KEY = "failures";

// It needs no key, so that it can tell why the diary does not open.
const storage = () => createMMKV({ id: KEY });

/** Newest first. */
export const readFailures = () => JSON.parse(storage().getString(KEY) ?? "[]") as Failure[];

export const clearFailures = () => storage().clearAll();

/** A failure that repeats is counted, and pushes no other out. */
export function noteFailure(where: string, error: unknown) {
  try {
    const [what, earlier] = [describeError(error), readFailures()];
    const same = earlier.find((failure) => failure.where === where && failure.what === what);
    const latest = { where, what, lastAt: localTimestamp(new Date()), times: (same?.times ?? 0) + 1 };
    const kept = [latest, ...earlier.filter((failure) => failure !== same)].slice(0, FAILURES_KEPT);
    storage().set(KEY, JSON.stringify(kept));
  } catch {
    // On a full disk this fails too, and must not hide the failure that it was to note.
  }
}

/** For whoever mends the app, so it is not translated. */
export const failureReport = () =>
  [
    `Allergy Diary ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.OS === "web" ? "" : Platform.Version}`.trim(),
    ...readFailures().map(({ where, what, lastAt, times }) => `${lastAt} ${where} ×${times}\n${what}`),
  ].join("\n\n");
