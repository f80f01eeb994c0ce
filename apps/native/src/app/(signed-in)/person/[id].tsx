export { PersonScreen as default } from "@/features/catalogue/person-screen";
