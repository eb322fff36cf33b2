export * from "./api-error";
export * from "./box";
export * from "./client";
