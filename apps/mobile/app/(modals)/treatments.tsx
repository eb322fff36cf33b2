export { TreatmentsSheet as default } from "~/components/treatments/treatments-sheet";
