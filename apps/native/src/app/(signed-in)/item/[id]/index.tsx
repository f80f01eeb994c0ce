export { ItemScreen as default } from "@/features/item/item-screen";
