export { ValuesOnDemand as default } from "@/features/stats/stats-on-demand";
