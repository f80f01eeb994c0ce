export { OwnListingsScreen as default } from "@/features/market/own-listings-screen";
