export { EditListingScreen as default } from "@/features/market/edit-listing-screen";
