export * from "./plan";
export * from "./settle";
export * from "./visits";
