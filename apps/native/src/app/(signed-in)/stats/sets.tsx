export { CompletionOnDemand as default } from "@/features/stats/stats-on-demand";
