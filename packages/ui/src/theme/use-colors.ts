import { useThemeName } from "@tamagui/core";

import { type Colors, colorsByScheme } from "./colors";

/** Resolved colour values, for props that do not accept a Tamagui token. */
export function useColors(): Colors {
  return colorsByScheme[useThemeName() === "dark" ? "dark" : "light"];
}
