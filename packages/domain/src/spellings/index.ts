export { type Clock, readClock, readOffset } from "./clock";
export * from "./dates";
export * from "./names";
