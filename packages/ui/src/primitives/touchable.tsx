import { createContext, type ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

const PRESSED_STYLE: ViewStyle = { opacity: 0.6 };

export const IsInTouchableContext = createContext(false);

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and visible press feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <IsInTouchableContext value={true}>
      <Pressable
        role="button"
        style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
        {...pressableProps}
      />
    </IsInTouchableContext>
  );
}
