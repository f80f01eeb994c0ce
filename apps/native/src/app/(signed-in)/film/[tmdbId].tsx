export { FilmScreen as default } from "@/features/catalogue/film-screen";
