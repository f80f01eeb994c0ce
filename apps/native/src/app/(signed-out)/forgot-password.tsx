export { ForgotPasswordScreen as default } from "@/features/auth/mail-link-screen";
