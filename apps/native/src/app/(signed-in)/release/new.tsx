export { SubmitReleaseScreen as default } from "@/features/releases/submit-screen";
