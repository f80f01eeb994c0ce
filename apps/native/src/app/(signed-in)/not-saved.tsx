export { NotSavedScreen as default } from "@/features/not-saved/not-saved-screen";
