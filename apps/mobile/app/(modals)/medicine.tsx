export { MedicineSheet as default } from "~/components/treatments/medicine-sheet";
