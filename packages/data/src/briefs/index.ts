export * from "./records";
export * from "./reminder";
export * from "./sources";
export * from "./write";
