// Outside the guarded groups, because it is reached both before and after onboarding.
export { RestoreScreen as default } from "~/components/backup/restore-screen";
