export { DaySheet as default } from "~/components/history/day-sheet";
