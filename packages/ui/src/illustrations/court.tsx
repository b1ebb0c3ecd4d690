import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

interface CourtProps {
  color: string;
  lineWidth: number;
  opacity?: number;
  transform?: string;
}

/** A padel court from above, 200 by 100 units, with the net vertical. Renders inside an `Svg`. */
export function Court({ color, lineWidth, opacity, transform }: CourtProps): ReactElement {
  return (
    <G fill="none" stroke={color} strokeWidth={lineWidth} opacity={opacity} transform={transform}>
      <Rect width={200} height={100} rx={2} />
      <Path d="M30 0v100M170 0v100M28 50h144" />
      <Path d="M100 -2v104" strokeWidth={lineWidth * 2} />
    </G>
  );
}
