import { memo, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme/metrics";
import { useColors } from "../theme/use-colors";
import { OverlayToastHost } from "./toast-host";

export interface OverlayControlProps {
  isOpen: boolean;
  /** Called on a backdrop tap, the Android back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the overlay has left the screen: the moment to open a system picker or the share sheet. */
  onClosed?: () => void;
}

/** Keeps the last open content during the exit animation, when its data is often already cleared. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isOpen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

interface OverlayProps extends Omit<OverlayControlProps, "onClosed"> {
  label: string;
  progress: SharedValue<number>;
  placement: "flex-end" | "center";
  children: ReactNode;
}

/** A native modal window, which keeps React context, confines the screen reader and handles Android back. */
export function Overlay({
  isOpen,
  onClose,
  label,
  progress,
  placement,
  children,
}: OverlayProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        style={[styles.fill, !isOpen && styles.inert]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, backdropStyle]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.content,
            { justifyContent: placement, paddingTop: insets.top + spacing.screen },
          ]}
        >
          <RetainedContent isOpen={isOpen}>{children}</RetainedContent>
        </KeyboardAvoidingView>
      </View>
      {isOpen && <OverlayToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: "none" },
  content: { flex: 1, pointerEvents: "box-none" },
});
