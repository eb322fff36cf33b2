export * from "./analysis";
export type { Notifier } from "./notifier";
export * from "./question-offer";
export * from "./season-notices";
export * from "./unlock-notice";
