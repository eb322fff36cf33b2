export * from "./analyse";
export * from "./conditions-plan";
export * from "./factors";
export * from "./results";
export { RULE } from "./rule";
export * from "./steps";
export * from "./unlock";
