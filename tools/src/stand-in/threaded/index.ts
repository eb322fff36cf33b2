import { once } from "node:events";
import { join } from "node:path";
import { MessageChannel, receiveMessageOnPort, Worker } from "node:worker_threads";
import type { StandIn, StandInOptions } from "..";

/**
 * The stand-in for Jest, whose CommonJS loader, phone globals and fake timers would all get in a server's way.
 * It runs on a thread of its own, and each call blocks until it has taken effect there.
 */
export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  const { port1: port, port2: theirPort } = new MessageChannel();
  const answered = new Int32Array(new SharedArrayBuffer(4));
  const worker = new Worker(join(__dirname, "worker.mjs"), {
    workerData: { options, port: theirPort, answered },
    transferList: [theirPort],
  });
  const [url] = await once(worker, "message");

  function call(name: keyof StandIn, ...values: unknown[]) {
    Atomics.store(answered, 0, 0);
    port.postMessage({ name, values });
    Atomics.wait(answered, 0, 0, 10_000);
    // Parsed here, so that the result is made of Jest's own arrays and objects.
    return JSON.parse(receiveMessageOnPort(port)?.message);
  }

  return {
    url,
    get requests() {
      return call("requests");
    },
    setConditions: (...values) => call("setConditions", ...values),
    setNow: (moment) => call("setNow", new Date(moment).toISOString()),
    setBrief: (...values) => call("setBrief", ...values),
    fail: (...values) => call("fail", ...values),
    recover: () => call("recover"),
    reset: () => call("reset"),
    close: async () => void (await worker.terminate()),
  };
}
