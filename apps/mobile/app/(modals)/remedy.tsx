export { RemedySheet as default } from "~/components/treatments/remedy-sheet";
