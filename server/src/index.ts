export { startServer } from "./server";
export { readSettings, type Settings } from "./settings";
