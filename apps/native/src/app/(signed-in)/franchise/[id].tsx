export { FranchiseScreen as default } from "@/features/catalogue/franchise-screen";
