import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

interface SpokenSummaryProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Screen readers read `label` in place of the children, which must not be interactive. */
export function SpokenSummary({ label, style, children }: SpokenSummaryProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={style}>
      {children}
    </View>
  );
}
