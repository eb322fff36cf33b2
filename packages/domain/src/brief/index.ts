export * from "./due";
export * from "./input";
export * from "./placeholders";
