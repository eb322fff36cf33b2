// The real backend, with a clock that the parent process sets. It reports its address once it is ready.
import { readSettings, startServer } from "@allergy-diary/server";
import { WEB_ROOT } from "@allergy-diary/tools/browser";

let now = new Date();
const server = await startServer(readSettings(), { webRoot: WEB_ROOT, now: () => now, log: () => undefined });
process.on("message", (moment) => (now = new Date(moment)));
process.on("disconnect", () => server.close());
process.send(server.url);
