import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/use-colors";

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = "text" }: IconProps): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
