export * from "./doubt";
export * from "./mend";
export * from "./strays";
