export { SuspectSheet as default } from "~/components/suspects/suspect-sheet";
