export { NewListingScreen as default } from "@/features/market/new-listing-screen";
