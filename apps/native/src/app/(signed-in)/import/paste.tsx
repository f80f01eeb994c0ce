export { PasteOnDemand as default } from "@/features/import/import-on-demand";
