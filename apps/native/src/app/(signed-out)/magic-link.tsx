export { MagicLinkScreen as default } from "@/features/auth/mail-link-screen";
