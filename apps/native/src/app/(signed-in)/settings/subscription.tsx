export { SubscriptionScreen as default } from "@/features/plan/subscription-screen";
