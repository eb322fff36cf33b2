export * from "./analysis";
export * from "./unlock-notice";
