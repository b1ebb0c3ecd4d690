export { SignedInLayout as default } from "../../root/signed-in-layout";

/** A deep link opens above the tabs, so that its back button has a destination. */
export const unstable_settings = { anchor: "(tabs)" };
