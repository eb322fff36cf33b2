import { parentPort, workerData } from "node:worker_threads";
import { register } from "tsx/esm/api";

const { options, port, answered } = workerData;

register();
const { startStandIn } = await import("../index.ts");
const standIn = await startStandIn(options);

port.on("message", ({ name, values }) => {
  port.postMessage(JSON.stringify(name === "requests" ? standIn.requests : (standIn[name](...values) ?? null)));
  Atomics.store(answered, 0, 1);
  Atomics.notify(answered, 0);
});
parentPort.postMessage(standIn.url);
