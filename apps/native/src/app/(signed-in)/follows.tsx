export { FollowsScreen as default } from "@/features/people/follows-screen";
