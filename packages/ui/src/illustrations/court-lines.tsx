import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useColors } from "../theme/use-colors";
import { Court } from "./court";

const FULL_SIZE = { width: "100%", height: "100%" } as const;

const variants = {
  corner: {
    // A fixed size, so that a tall card does not enlarge the lines behind its text.
    size: { width: 358, height: 240 },
    viewBox: "0 0 358 240",
    alignment: "xMaxYMin",
    transform: "translate(169 178) rotate(-66) scale(1.42)",
    lineWidth: 1,
    opacity: 0.1,
  },
  centered: {
    size: FULL_SIZE,
    viewBox: "0 0 358 232",
    alignment: "xMidYMid",
    transform: "translate(-3 25) scale(1.82)",
    lineWidth: 1,
    opacity: 0.06,
  },
  screen: {
    size: FULL_SIZE,
    viewBox: "0 0 390 844",
    alignment: "xMaxYMin",
    transform: "translate(92 290) rotate(-66) scale(2.8)",
    lineWidth: 1.1,
    opacity: 0.12,
  },
} as const;

export type CourtLinesVariant = keyof typeof variants;

/** Faint court lines that fill a `$hero` parent, behind its content. */
export function CourtLines({ variant }: { variant: CourtLinesVariant }): ReactElement {
  const colors = useColors();
  const { size, viewBox, alignment, ...courtProps } = variants[variant];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg {...size} viewBox={viewBox} preserveAspectRatio={`${alignment} slice`}>
        <Court color={colors.onHero} {...courtProps} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { alignItems: "flex-end", pointerEvents: "none" } });
