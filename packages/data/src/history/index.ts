export * from "./days";
export { ANY_MEDICINE, type EntryFilter, isFiltering, NO_FILTER } from "./entry-filter";
export * from "./entry-pages";
