export { ColdSheet as default } from "~/components/log/cold-sheet";
