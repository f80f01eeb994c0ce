export { StatsOnDemand as default } from "@/features/stats/stats-on-demand";
