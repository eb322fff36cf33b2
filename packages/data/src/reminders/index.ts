export * from "./answer";
export * from "./plan";
