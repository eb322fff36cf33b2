import type { onSendHookHandler } from "fastify";
import { hash } from "node:crypto";
import type { Operation } from "./routes";

// A tag could never match for conditions, which carry the moment they were fetched, and seldom for a map's box.
const POLICIES: Record<Operation, { cacheControl: string; tagged: boolean }> = {
  getConditions: { cacheControl: "public, max-age=60", tagged: false },
  getCells: { cacheControl: "public, max-age=60", tagged: false },
  searchPlaces: { cacheControl: "public, max-age=86400", tagged: true },
  getSeason: { cacheControl: "public, max-age=3600", tagged: true },
  writeBrief: { cacheControl: "no-store", tagged: false },
};

export function cacheHook(operation: Operation): onSendHookHandler<unknown> {
  const { cacheControl, tagged } = POLICIES[operation];
  return (request, reply, payload, next) => {
    if (reply.statusCode !== 200) return next(null, payload);
    reply.header("cache-control", cacheControl);
    if (!tagged) return next(null, payload);
    const tag = `W/"${hash("sha1", payload as string, "base64url")}"`;
    reply.header("etag", tag);
    if (request.headers["if-none-match"] !== tag) return next(null, payload);
    reply.code(304);
    next(null, "");
  };
}
