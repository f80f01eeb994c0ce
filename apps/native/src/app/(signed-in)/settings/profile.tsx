export { NameAndPhotoScreen as default } from "@/features/settings/name-and-photo-screen";
