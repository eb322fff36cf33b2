export { useOnline } from "~/lib/online";
