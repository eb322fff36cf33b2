// Outside the guarded groups, because it is reached both before and after onboarding.
export { ImportScreen as default } from "~/components/importing/import-screen";
