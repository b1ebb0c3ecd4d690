import { XStack, YStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { PanResponder, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { IconButton } from "../controls/icon-button";
import { useBottomPadding } from "../layout/use-bottom-padding";
import { Heading } from "../primitives/text";
import { durations, radii, spacing } from "../theme/metrics";
import { useUiContext } from "../theme/ui-context";
import { useColors } from "../theme/use-colors";
import { Overlay, type OverlayControlProps } from "./overlay";
import { useOverlayPresence } from "./use-overlay-presence";

const CLOSING_DRAG_DISTANCE = 80;

export interface SheetProps extends OverlayControlProps {
  /** The heading and the accessible name. */
  title: string;
  /** For content that draws its own heading. */
  isTitleHidden?: boolean;
  /** "scroll" fits the content; "list" is full height and leaves scrolling to a virtualised child. */
  layout?: "scroll" | "list";
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({
  title,
  isTitleHidden = false,
  layout = "scroll",
  footer,
  onClose,
  progress,
  children,
}: SheetProps & { progress: SharedValue<number> }): ReactElement {
  const colors = useColors();
  const { labels } = useUiContext();
  const bottomPadding = useBottomPadding();
  const { height: windowHeight } = useWindowDimensions();
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));

  const dragResponder = useMemo(() => {
    const resetDrag = (): void => dragDistance.set(withTiming(0, { duration: durations.enter }));
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, gesture) => dragDistance.set(Math.max(gesture.dy, 0)),
      onPanResponderTerminate: resetDrag,
      onPanResponderRelease: (_event, gesture) => {
        resetDrag();
        if (gesture.dy > CLOSING_DRAG_DISTANCE) {
          onClose();
        }
      },
    });
  }, [dragDistance, onClose]);

  return (
    <Animated.View
      style={[
        styles.panel,
        layout === "list" && styles.fullHeight,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: bottomPadding,
        },
        slideStyle,
      ]}
    >
      <View {...dragResponder.panHandlers}>
        <YStack
          alignSelf="center"
          width={40}
          height={5}
          marginTop={9}
          marginBottom={isTitleHidden ? 12 : 0}
          borderRadius="$pill"
          backgroundColor="$border"
        />
        {!isTitleHidden && (
          <XStack
            paddingLeft="$screen"
            paddingRight={6}
            paddingBottom={4}
            gap={8}
            alignItems="center"
          >
            <Heading variant="subtitle" flex={1} paddingVertical={9} numberOfLines={2}>
              {title}
            </Heading>
            <IconButton variant="plain" icon={X} label={labels.close} onPress={onClose} />
          </XStack>
        )}
      </View>
      {layout === "list" ? (
        <View style={[styles.content, styles.fullHeight]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <YStack gap={8} paddingHorizontal="$screen" paddingTop="$card">
          {footer}
        </YStack>
      ) : null}
    </Animated.View>
  );
}

/** A bottom sheet. An overlay that opens on top of it must be rendered among its children. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose, onClosed, title } = props;
  const { isPresented, progress } = useOverlayPresence(isOpen, onClosed);
  if (!isPresented) {
    return null;
  }
  return (
    <Overlay
      isOpen={isOpen}
      onClose={onClose}
      label={title}
      progress={progress}
      placement="flex-end"
    >
      <SheetPanel {...props} progress={progress} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  fullHeight: { flex: 1 },
  content: { gap: spacing.card, paddingHorizontal: spacing.screen },
});
