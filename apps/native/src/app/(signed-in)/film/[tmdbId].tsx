export { PreviewScreen as default } from "@/features/discover/preview-screen";
