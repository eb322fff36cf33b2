export { addFallback, createBaseApp } from "./base-app";
export type { Box } from "./parameters";
export { Problem, sendProblem } from "./problems";
export { addContractRoutes, type Operation, type Services } from "./routes";
