export { RemedySheet as default } from "~/components/remedies/remedy-sheet";
