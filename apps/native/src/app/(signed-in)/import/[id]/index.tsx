export { ImportOnDemand as default } from "@/features/import/import-on-demand";
