export { CollectorsScreen as default } from "@/features/people/collectors-screen";
