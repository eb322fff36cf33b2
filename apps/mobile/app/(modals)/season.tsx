export { SeasonSheet as default } from "~/components/insights/season-sheet";
