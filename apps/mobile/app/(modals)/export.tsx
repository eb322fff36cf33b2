export { ExportSheet as default } from "~/components/export/export-sheet";
