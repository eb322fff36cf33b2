export * from "./analysis";
export * from "./conditions-sync";
export * from "./unlock-notice";
