export { NewItemScreen as default } from "@/features/item/new-item-screen";
