export { OnboardingStack as default } from "~/components/shell/stacks";
