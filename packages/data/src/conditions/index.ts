export * from "./home";
export { fetchPast, readWeeksAtHome } from "./past";
export { storeConditions } from "./store";
export * from "./whereabouts";
