export { InsightScreen as default } from "@/features/insights/insight-screen";
