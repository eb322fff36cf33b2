export { TagSheet as default } from "~/components/settings/tag-sheet";
