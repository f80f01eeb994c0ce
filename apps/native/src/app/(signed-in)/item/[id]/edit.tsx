export { EditItemScreen as default } from "@/features/item/edit-item-screen";
