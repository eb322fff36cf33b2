export * from "./doubt";
export * from "./mend";
