export { DeleteAllSheet as default } from "~/components/privacy/delete-all-sheet";
