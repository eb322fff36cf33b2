export { DisclaimerScreen as default } from "~/components/settings/disclaimer";
