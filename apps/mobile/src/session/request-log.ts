import type { SentRequest } from "@allergy-diary/data/api";
import { localTimestamp } from "@allergy-diary/domain";
import { onlineManager } from "@tanstack/react-query";
import type { MMKV } from "react-native-mmkv";
import { type LoggedRequest, REQUESTS_KEPT, useRequestLogStore } from "~/stores/request-log-store";

const KEY = "request-log";

let storage: MMKV | null = null;
const tried = new WeakMap<SentRequest, { logged: LoggedRequest; wasOnline: boolean }>();

/** The log is kept in the encrypted cache, so that it also shows what a background task sent. */
export function openRequestLog(cache: MMKV) {
  storage = cache;
  useRequestLogStore.setState({ requests: JSON.parse(cache.getString(KEY) ?? "[]") as LoggedRequest[] });
}

export function closeRequestLog() {
  storage = null;
  useRequestLogStore.setState({ requests: [] });
}

function keep(requests: LoggedRequest[]) {
  if (!storage) return;
  useRequestLogStore.setState({ requests });
  storage.set(KEY, JSON.stringify(requests));
}

export function logRequest(request: SentRequest) {
  const earlier = useRequestLogStore.getState().requests;
  const logged = { ...request, number: (earlier[0]?.number ?? 0) + 1, sentAt: localTimestamp(new Date()) };
  tried.set(request, { logged, wasOnline: onlineManager.isOnline() });
  keep([logged, ...earlier].slice(0, REQUESTS_KEPT));
}

/** Only a request that was tried without a connection is known not to have left. */
export function logNoAnswer(request: SentRequest) {
  const { logged, wasOnline } = tried.get(request) ?? {};
  const fate = wasOnline || onlineManager.isOnline() ? "noAnswer" : "notSent";
  keep(useRequestLogStore.getState().requests.map((each) => (each === logged ? { ...each, fate } : each)));
}
