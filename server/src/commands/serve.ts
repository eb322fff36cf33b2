import { parseArgs } from "node:util";
import { startServer } from "../server";
import { readSettings } from "../settings";

/** npx hands a signal to a shell, which may end without passing it on. */
function whenShellEnds(stop: () => void) {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && stop(), 200).unref();
}

try {
  const { values } = parseArgs({ options: { web: { type: "string" } } });
  const server = await startServer(readSettings(), { webRoot: values.web });
  let closing: Promise<void> | undefined;
  const stop = () => void (closing ??= server.close());
  // Not `once`: the model runtime ends the process on a signal that nothing else listens for.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
  if (process.env.npm_lifecycle_event === "npx") whenShellEnds(stop);
  console.log(`Serving ${values.web ? "the app and its API" : "the API"} at ${server.url}`);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  const cause = code === "EADDRINUSE" ? "Its port is in use; set PORT to another." : message || code;
  console.error(`The server could not start. ${cause}`);
  process.exit(1);
}
