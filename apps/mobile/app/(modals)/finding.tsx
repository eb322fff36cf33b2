export { FindingSheet as default } from "~/components/insights/finding-sheet";
