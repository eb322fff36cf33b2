export * from "./locale-formats";
export * from "./measures";
export * from "./phone-locale";
