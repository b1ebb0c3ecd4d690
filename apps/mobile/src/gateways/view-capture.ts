import type { View } from "react-native";

export interface ViewCaptureGateway {
  /** Resolves to the URI of a PNG of `view`, which needs `collapsable={false}` on Android. */
  captureView(view: View): Promise<string>;
}
