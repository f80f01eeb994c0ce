export { CollectorScreen as default } from "@/features/people/collector-screen";
