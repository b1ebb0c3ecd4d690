import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useColors } from "../theme/use-colors";
import { Court } from "./court";

const variants = {
  corner: {
    viewBox: "0 0 358 190",
    alignment: "xMaxYMin",
    transform: "translate(169 178) rotate(-66) scale(1.42)",
    lineWidth: 1,
  },
  centered: {
    viewBox: "0 0 358 232",
    alignment: "xMidYMid",
    transform: "translate(-3 25) scale(1.82)",
    lineWidth: 1,
  },
  screen: {
    viewBox: "0 0 390 844",
    alignment: "xMaxYMin",
    transform: "translate(54 394) rotate(-66) scale(2.8)",
    lineWidth: 1.1,
  },
} as const;

export type CourtLinesVariant = keyof typeof variants;

/** Faint court lines that fill a `$hero` parent, behind its content. */
export function CourtLines({ variant }: { variant: CourtLinesVariant }): ReactElement {
  const colors = useColors();
  const { viewBox, alignment, transform, lineWidth } = variants[variant];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio={`${alignment} slice`}>
        <Court color={colors.onHero} opacity={0.12} lineWidth={lineWidth} transform={transform} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: "none" } });
