export { ReleaseScreen as default } from "@/features/releases/release-screen";
