import { normalizeIP, type RateLimitOptions } from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";
import { isIP } from "node:net";
import type { Settings } from "../settings";
import type { Operation } from "./routes";

/** Requests a minute, with room for the many phones that share one address on a mobile network. */
const DEFAULT_RATE = { reads: 1200, briefs: 60 };
const LOOPBACK = new Set(["127.0.0.1", "::1", "::ffff:127.0.0.1"]);
const LOCAL_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:|$)/;
const PROXY_HEADERS = ["x-forwarded-for", "x-forwarded-host", "x-forwarded-proto", "x-real-ip", "forwarded", "via"];
const WITH_PORT = /^(?:\[(.+)\](?::\d+)?|([\d.]+):\d+)$/;

/** Some proxies add the caller's port, which is new on each connection. Callers with no address count as the proxy. */
function callerOf({ ip, socket }: FastifyRequest) {
  const address = ip?.replace(WITH_PORT, "$1$2");
  return normalizeIP(isIP(address) ? address : (socket.remoteAddress ?? ""));
}

/** A proxy calls from this machine too, but adds a header, keeps the public host name, or speaks HTTP/1.0. */
const isLocalScript = ({ socket, headers, raw }: FastifyRequest) =>
  LOOPBACK.has(socket.remoteAddress ?? "") &&
  LOCAL_HOST.test(headers.host ?? "") &&
  raw.httpVersion !== "1.0" &&
  PROXY_HEADERS.every((name) => headers[name] === undefined);

/** Only the default limit on reads spares this machine's own scripts. */
export function rateLimitOf(operation: Operation, settings: Settings): RateLimitOptions | false {
  const isBrief = operation === "writeBrief";
  const max = isBrief ? (settings.briefRateLimit ?? DEFAULT_RATE.briefs) : (settings.rateLimit ?? DEFAULT_RATE.reads);
  if (max === 0) return false;
  const limit = { max, timeWindow: 60_000, keyGenerator: callerOf };
  return isBrief || settings.rateLimit !== undefined ? limit : { ...limit, allowList: isLocalScript };
}
