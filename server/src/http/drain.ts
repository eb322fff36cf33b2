import type { FastifyInstance } from "fastify";
import { setImmediate, setTimeout as sleep } from "node:timers/promises";

const QUIET_MS = 50;
const ACCEPTING_MS = 2000;
const GRACE_MS = 8000;

/**
 * Closing resets the connections that the system has queued, and those whose request is still unread. So the server
 * first goes on until no more arrive.
 */
async function takeInWaiting({ server }: FastifyInstance) {
  let hasArrival = true;
  server.on("connection", () => (hasArrival = true));
  for (const end = performance.now() + ACCEPTING_MS; hasArrival && performance.now() < end;) {
    hasArrival = false;
    await sleep(QUIET_MS);
    // A busy process meets its timers before it has looked at the sockets.
    await setImmediate();
  }
}

/** Answers the requests that were already sent, without waiting for connections that are merely kept alive. */
export async function drain(app: FastifyInstance) {
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await takeInWaiting(app);
  const sweep = setInterval(() => app.server.closeIdleConnections(), QUIET_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
