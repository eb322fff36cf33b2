import type { SentRequest } from "@allergy-diary/data/api";
import { localTimestamp } from "@allergy-diary/domain";
import type { MMKV } from "react-native-mmkv";
import { type LoggedRequest, useRequestLogStore } from "~/stores/request-log-store";

const KEPT = 20;
const KEY = "request-log";

let storage: MMKV | null = null;

/** The log is kept in the encrypted cache, so that it also shows what a background task sent. */
export function openRequestLog(cache: MMKV) {
  storage = cache;
  useRequestLogStore.setState({ requests: JSON.parse(cache.getString(KEY) ?? "[]") as LoggedRequest[] });
}

export function closeRequestLog() {
  storage = null;
  useRequestLogStore.setState({ requests: [] });
}

export function logRequest(request: SentRequest) {
  if (!storage) return;
  const earlier = useRequestLogStore.getState().requests;
  const logged = { ...request, number: (earlier[0]?.number ?? 0) + 1, sentAt: localTimestamp(new Date()) };
  const requests = [logged, ...earlier].slice(0, KEPT);
  useRequestLogStore.setState({ requests });
  storage.set(KEY, JSON.stringify(requests));
}
