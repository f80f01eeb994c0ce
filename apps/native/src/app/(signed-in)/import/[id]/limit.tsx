export { LimitOnDemand as default } from "@/features/import/import-on-demand";
