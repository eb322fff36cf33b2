export * from "./forecast";
export * from "./place";
export * from "./season";
