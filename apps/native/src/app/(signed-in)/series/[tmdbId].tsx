export { SeriesScreen as default } from "@/features/catalogue/series-screen";
