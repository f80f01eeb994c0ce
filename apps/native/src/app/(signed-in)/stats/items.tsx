export { FigureOnDemand as default } from "@/features/stats/stats-on-demand";
