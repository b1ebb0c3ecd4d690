import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Gives TanStack Query the phone's connectivity and foreground state. */
export function connectDeviceState(): void {
  // The reachability check polls a third-party host, and only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );

  focusManager.setEventListener((setFocused) => {
    // iOS reports `inactive` under system dialogs and the share sheet, where the app still runs.
    const subscription = AppState.addEventListener("change", (status) =>
      setFocused(status !== "background"),
    );
    return () => subscription.remove();
  });
}
