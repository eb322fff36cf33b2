export { LogSheet as default } from "~/components/log/log-sheet";
