export * from "./basis";
export * from "./due";
export * from "./facts/days";
export * from "./facts/morning";
export * from "./facts/weekly";
export * from "./input";
export * from "./placeholders";
