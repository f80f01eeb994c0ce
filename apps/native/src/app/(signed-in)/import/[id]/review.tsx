export { ReviewOnDemand as default } from "@/features/import/import-on-demand";
