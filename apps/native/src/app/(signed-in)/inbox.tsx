export { InboxScreen as default } from "@/features/chat/inbox-screen";
