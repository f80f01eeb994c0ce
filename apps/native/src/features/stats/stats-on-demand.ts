import { onDemand } from "@/ui/on-demand";

export const StatsOnDemand = onDemand(async () => (await import("./stats-route")).StatsRoute);
