import { startStandIn } from "@allergy-diary/tools/stand-in/threaded";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";

/** The API stand-in of this test file. */
export const backend = {};

const openCalls = new Set();

// jest-expo has no network, so requests go to the stand-in through Node.
function fetchFromStandIn(input, init) {
  const outgoing = new Request(input, init);
  return new Promise((resolve, reject) => {
    const { pathname, search } = new URL(outgoing.url);
    const options = { method: outgoing.method, headers: Object.fromEntries(outgoing.headers), agent: false };
    const call = request(backend.url + pathname + search, options, (reply) => {
      buffer(reply).then(
        (body) => resolve(new Response(body.toString(), { status: reply.statusCode, headers: reply.headers })),
        reject,
      );
    });
    openCalls.add(call);
    call.on("error", reject).on("close", () => openCalls.delete(call));
    outgoing.signal?.addEventListener("abort", () => call.destroy(new Error("Aborted")));
    outgoing.text().then((body) => call.end(body), reject);
  });
}

globalThis.fetch = fetchFromStandIn;

beforeAll(async () => void Object.setPrototypeOf(backend, await startStandIn()));
beforeEach(() => backend.reset());
// A request that a test left hanging would keep its time limit running.
afterEach(() => openCalls.forEach((call) => call.destroy()));
afterAll(() => backend.close());
