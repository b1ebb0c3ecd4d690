import { type ReactElement, type ReactNode, useContext } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { IsInTouchableContext } from "./touchable";

interface SpokenSummaryProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Screen readers read `label` in place of the children, which must not be interactive. */
export function SpokenSummary({ label, style, children }: SpokenSummaryProps): ReactElement {
  // Inside a control, the label joins the control's name. TalkBack would stop on a nested element again.
  const isInTouchable = useContext(IsInTouchableContext);

  return (
    <View accessible={!isInTouchable} role="img" aria-label={label} style={style}>
      {children}
    </View>
  );
}
