import type { Api } from "@allergy-diary/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { STATUS_CODES } from "node:http";
import { StoreError } from "../store";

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

export function errorAnswerer(log: (message: string) => void) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const status = error.statusCode ?? 500;
    if (status < 500) return sendProblem(reply, status, error.message);
    if (error instanceof StoreError) {
      // Its message names the store's path, which is for the operator alone.
      log(`${request.routeOptions.url} failed: ${error.message}`);
      return sendProblem(reply, 503, "The server cannot read its store. Try again later.");
    }
    // A message can quote what was asked, so the log gets only the kind of fault and where it arose.
    const frames = error.stack?.replace(error.message, "").match(/^ {4}at .*/gm) ?? [];
    log([`${request.routeOptions.url} failed: ${error.code ?? error.name}`, ...frames].join("\n"));
    return sendProblem(reply, 500, "The server could not answer. Try again.");
  };
}

export const answerUnknownAddress = (_request: FastifyRequest, reply: FastifyReply) =>
  sendProblem(reply, 404, "There is nothing at this address.");
