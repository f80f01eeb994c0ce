export { ChooseOnDemand as default } from "@/features/import/import-on-demand";
