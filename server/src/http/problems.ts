import type { Api } from "@allergy-diary/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { STATUS_CODES } from "node:http";

/** A refusal whose message is meant for the caller. */
export class Problem extends Error {
  constructor(
    readonly statusCode: number,
    detail: string,
  ) {
    super(detail);
  }
}

export const badField = (field: string, fault: string) => new Problem(400, `${field} ${fault}`);

export function sendProblem(reply: FastifyReply, status: number, detail: string) {
  const problem: Api["Problem"] = { type: "about:blank", title: STATUS_CODES[status] ?? "Error", status, detail };
  return reply.code(status).type("application/problem+json").header("cache-control", "no-store").send(problem);
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const status = error.statusCode ?? 500;
  if (status < 500 || error instanceof Problem) return sendProblem(reply, status, error.message);
  // A message can quote what was asked, so the log gets only the kind of fault and where it arose.
  const frames = error.stack?.split("\n").filter((line) => line.startsWith("    at "));
  request.log.error({ route: request.routeOptions.url, fault: error.name, code: error.code, frames }, "request failed");
  return sendProblem(reply, 500, "The server could not answer. Try again.");
}

export const answerUnknownAddress = (_request: FastifyRequest, reply: FastifyReply) =>
  sendProblem(reply, 404, "There is nothing at this address.");
