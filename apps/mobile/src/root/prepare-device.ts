import { preventAutoHideAsync } from "expo-splash-screen";

import { connectDeviceState } from "../api/device-state";

/** Call once, while the entry point loads. */
export function prepareDevice(): void {
  // `AppProviders` hides the splash screen when the fonts and the session have loaded.
  void preventAutoHideAsync();
  connectDeviceState();
}
