import { sendProblem } from "@allergy-diary/server/http";
import type { FastifyReply } from "fastify";
import { setTimeout as wait } from "node:timers/promises";

export interface Fault {
  /** Holds the request this long, before whatever else the fault does. */
  delayMs?: number;
  status?: number;
  /** `drop` closes the connection, `garbage` is a 200 that is not JSON, and `half` is cut off midway. */
  reply?: "drop" | "garbage" | "half";
  /** How many requests it strikes; all of them by default. */
  times?: number;
}

const JSON_TYPE = "application/json";
const HALF_A_REPLY = '[{"date":"2026-06-19","pollen":{"tree":1.';

export async function strike({ delayMs, status, reply: manner }: Fault, reply: FastifyReply) {
  if (delayMs) await wait(delayMs, undefined, { ref: false });
  if (status) return sendProblem(reply, status, "The stand-in was told to fail.");
  if (manner === "garbage") return reply.type(JSON_TYPE).send("<html>Welcome to the hotel network</html>");
  if (!manner) return;
  reply.hijack();
  if (manner === "drop") return void reply.raw.destroy();
  reply.raw.writeHead(200, { "content-type": JSON_TYPE, "content-length": 2 * HALF_A_REPLY.length });
  reply.raw.write(HALF_A_REPLY, () => reply.raw.destroy());
}
