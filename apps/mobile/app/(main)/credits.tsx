export { CreditsScreen as default } from "~/components/settings/credits-screen";
