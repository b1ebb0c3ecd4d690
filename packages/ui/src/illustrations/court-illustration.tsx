import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { useColors } from "../theme/use-colors";
import { Ball } from "./ball";
import { Court } from "./court";

export function CourtIllustration(): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg width={200} height={108} viewBox="-4 -6 208 112">
        <Court color={colors.primary} lineWidth={1.3} />
      </Svg>
      <View style={{ position: "absolute", top: 12, left: 135 }}>
        <Ball size={26} />
      </View>
    </View>
  );
}
