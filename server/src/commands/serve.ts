import { parseArgs } from "node:util";
import { startServer } from "../server";
import { readSettings } from "../settings";

try {
  const { values } = parseArgs({ options: { web: { type: "string" } } });
  const server = await startServer(readSettings(), { webRoot: values.web });
  console.log(`Serving ${values.web ? "the app and its API" : "the API"} at ${server.url}`);
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  const cause = code === "EADDRINUSE" ? "Its port is in use; set PORT to another." : message || code;
  console.error(`The server could not start. ${cause}`);
  process.exit(1);
}
