export { ModalStack as default } from "~/components/shell/stacks";
