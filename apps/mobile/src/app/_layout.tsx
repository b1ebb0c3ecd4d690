export { CrashScreen as ErrorBoundary } from "../root/crash-screen";
export { RootLayout as default } from "../root/root-layout";
