import type { onSendHookHandler } from "fastify";
import type { Operation } from "./routes";

const POLICIES: Record<Operation, string> = {
  getConditions: "public, max-age=60",
  getCells: "public, max-age=60",
  searchPlaces: "public, max-age=86400",
  getSeason: "public, max-age=3600",
  writeBrief: "no-store",
};

/** A browser sends `no-cache` for a fetch that is to be kept out of its cache. */
const OPTS_OUT = /no-(store|cache)/i;

/** A device's HTTP cache obeys the answer and not the request, so a caller who opts out is answered in kind. */
export function cacheHook(operation: Operation): onSendHookHandler<unknown> {
  return (request, reply, payload, next) => {
    if (reply.statusCode !== 200) return next(null, payload);
    const optsOut = OPTS_OUT.test(request.headers["cache-control"] ?? "");
    reply.header("cache-control", optsOut ? "no-store" : POLICIES[operation]);
    // Or a shared cache would hand a storable answer to a caller who opted out.
    const vary = reply.getHeader("vary");
    reply.header("vary", vary ? `${vary}, Cache-Control` : "Cache-Control");
    next(null, payload);
  };
}
