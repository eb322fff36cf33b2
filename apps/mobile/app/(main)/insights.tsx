export { InsightsScreen as default } from "~/components/insights/insights-screen";
