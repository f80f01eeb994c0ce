export { MissingValuesScreen as default } from "@/features/stats/missing-values-screen";
