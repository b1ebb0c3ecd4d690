import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useColors } from "../theme/use-colors";

export function Ball({ size = 56 }: { size?: number }): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Circle cx={28} cy={28} r={28} fill={colors.accent} />
        <Path
          d="M8.5 8.5a24 24 0 0 1 0 39M47.5 8.5a24 24 0 0 0 0 39"
          fill="none"
          stroke={colors.hero}
          strokeWidth={2.8}
        />
      </Svg>
    </View>
  );
}
