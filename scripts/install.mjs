import { installIfNeeded } from "./run.mjs";

installIfNeeded();
