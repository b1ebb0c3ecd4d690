import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/use-colors";
import { useBottomPadding } from "./use-bottom-padding";

const MIN_TOP_PADDING = 8;

interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom edge, or above the keyboard while it is open. */
  footer?: ReactNode;
  background?: ColorName;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  background = "background",
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();

  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android does not resize the window either, so both platforms need padding.
      behavior="padding"
      style={{
        flex: 1,
        backgroundColor: colors[background],
        paddingTop: Math.max(insets.top, MIN_TOP_PADDING),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header}
      <YStack flex={1}>{children}</YStack>
      {footer ? (
        <YStack gap={8} paddingHorizontal="$screen" paddingTop={10} paddingBottom={bottomPadding}>
          {footer}
        </YStack>
      ) : null}
    </KeyboardAvoidingView>
  );
}
