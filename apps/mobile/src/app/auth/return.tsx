export { AuthReturnScreen as default } from "../../features/auth/auth-return-screen";
