export { ProblemsScreen as default } from "~/components/shell/problems-screen";
