export * from "./records";
export * from "./write";
