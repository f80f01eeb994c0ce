export { YearOnDemand as default } from "@/features/stats/stats-on-demand";
