export * from "./records";
export * from "./sources";
export * from "./write";
