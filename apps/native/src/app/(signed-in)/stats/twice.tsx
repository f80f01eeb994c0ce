export { OwnedTwiceOnDemand as default } from "@/features/stats/stats-on-demand";
