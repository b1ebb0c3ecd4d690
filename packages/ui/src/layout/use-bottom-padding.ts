import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme/metrics";
import { useIsKeyboardVisible } from "./use-is-keyboard-visible";

/** Padding that keeps pinned content clear of the home indicator, which an open keyboard covers. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return isKeyboardVisible ? spacing.card : Math.max(insets.bottom + 4, spacing.screen);
}
