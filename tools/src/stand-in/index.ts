import type { Api } from "@allergy-diary/contract";
import { addContractRoutes, addFallback, createBaseApp } from "@allergy-diary/server/http";
import type { FastifyRequest } from "fastify";
import { type Fault, strike } from "./faults";
import { fixedServices, type ReadingChanges, type Scope, type Script } from "./fixed-services";

export { TOWNS } from "./towns";

export interface StandInOptions {
  webRoot?: string;
  port?: number;
}

export interface SeenRequest {
  method: string;
  /** The path with its query string, as it arrived. */
  url: string;
  path: string;
  query: Record<string, string>;
  headers: FastifyRequest["headers"];
  body: unknown;
  /** Unset until the reply has gone. A 400 means that the request broke the contract. */
  status?: number;
}

const blankScript = (): Script => ({ now: null, changes: [], brief: null });

/** A fake of the backend for tests: the same validation and browser build, with scripted answers and faults. */
export async function startStandIn({ webRoot, port = 0 }: StandInOptions = {}) {
  const script = blankScript();
  const requests: SeenRequest[] = [];
  const records = new WeakMap<FastifyRequest, SeenRequest>();
  let faults: (Fault & { path: string; left: number })[] = [];

  const app = await createBaseApp({ forceCloseConnections: true });
  await addContractRoutes(app, fixedServices(script), () => ({
    async preValidation(request, reply) {
      const { method, url, headers, body } = request;
      const { pathname, searchParams } = new URL(url, "http://localhost");
      const record = { method, url, path: pathname, query: Object.fromEntries(searchParams), headers, body };
      requests.push(record);
      records.set(request, record);
      // Chromium repeats a request that fails on a reused connection, which would use up a fault unseen.
      reply.header("connection", "close").header("cache-control", "no-store");
      const fault = faults.find(({ path, left }) => left > 0 && pathname.includes(path));
      if (!fault) return;
      fault.left--;
      return strike(fault, reply);
    },
    async onSend(request, reply) {
      const record = records.get(request);
      if (record) record.status = reply.statusCode;
    },
  }));
  await addFallback(app, webRoot);

  return {
    url: await app.listen({ port, host: "127.0.0.1" }),
    /** Every API call so far, oldest first. */
    requests,
    /** Lays values over the usual ones; later calls win. `dominant` and `dustMiteRisk` follow unless given. */
    setConditions: (values: ReadingChanges, scope: Scope = {}) => void script.changes.push({ values, scope }),
    /** Fixes the moment that "today" and `fetchedAt` come from. */
    setNow: (moment: string | number | Date) => void (script.now = new Date(moment).toISOString()),
    setBrief: (text: string, writer: Api["BriefText"]["writer"] = "model") => void (script.brief = { text, writer }),
    /** Strikes the calls whose path contains `path`; "/" is all of them. */
    fail: (path: string, fault: Fault = { status: 500 }) =>
      void faults.push({ ...fault, path, left: fault.times ?? Infinity }),
    recover: () => void (faults = []),
    /** Back to how it started. */
    reset() {
      Object.assign(script, blankScript());
      faults = [];
      requests.length = 0;
    },
    close: () => app.close(),
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
