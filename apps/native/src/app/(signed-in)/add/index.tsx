export { AddScreen as default } from "@/features/add/add-screen";
