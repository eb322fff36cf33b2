export { CopyScreen as default } from "~/components/backup/copy-screen";
