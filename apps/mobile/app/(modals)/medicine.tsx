export { MedicineSheet as default } from "~/components/medicines/medicine-sheet";
