import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 350;

/** True on a small phone, or when enlarged text leaves as little room as one. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
