import "@/global.css";

export { AppRoot as default } from "@/features/shell/app-root";
export { CrashScreen as ErrorBoundary } from "@/features/shell/error-screens";
