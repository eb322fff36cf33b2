import { parseArgs } from "node:util";
import { startServer } from "../server";
import { readSettings } from "../settings";

try {
  const { values } = parseArgs({ options: { web: { type: "string" } } });
  const server = await startServer(readSettings(), { webRoot: values.web });
  console.log(`Serving ${values.web ? "the app and its API" : "the API"} at ${server.url}`);
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());
} catch (error) {
  console.error(`The server could not start. ${(error as Error).message}`);
  process.exit(1);
}
