export { MarketplaceScreen as default } from "@/features/market/marketplace-screen";
