export { SuspectSheet as default } from "~/components/insights/suspect-sheet";
