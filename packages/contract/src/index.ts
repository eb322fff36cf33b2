import type { components } from "./generated";

export type { operations, paths } from "./generated";

/** The contract's shapes by name, as in `Api["Cell"]`. */
export type Api = components["schemas"];
