export { Onboarding as default } from "~/components/onboarding/onboarding";
