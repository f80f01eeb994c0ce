export { ListScreen as default } from "@/features/pasted-list/list-screen";
