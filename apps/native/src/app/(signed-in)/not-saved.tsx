export { NotSavedScreen as default } from "@/features/sync/not-saved-screen";
