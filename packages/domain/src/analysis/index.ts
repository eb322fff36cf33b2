export * from "./analyse";
export * from "./factors";
export * from "./remedy-draft";
export * from "./results";
export { compareDays, RULE, shownFigures, sideOf } from "./rule";
export * from "./steps";
export * from "./unlock";
export * from "./words";
