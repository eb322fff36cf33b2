import { buildWebIfNeeded } from "./web-build.mjs";

buildWebIfNeeded();
