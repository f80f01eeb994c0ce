export { NoSuchScreen as default } from "@/features/shell/dead-ends";
