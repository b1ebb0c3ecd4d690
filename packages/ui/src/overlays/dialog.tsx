import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { IconTile } from "../display/tiles";
import { Card } from "../layout/card";
import type { IconComponent } from "../primitives/icon";
import { Heading, Text } from "../primitives/text";
import type { Tone } from "../theme/colors";
import { Overlay, type OverlayControlProps } from "./overlay";
import { useOverlayPresence } from "./use-overlay-presence";

interface DialogProps extends OverlayControlProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Buttons, stacked with the main action first. */
  actions: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  onClose,
  onClosed,
  title,
  message,
  icon,
  tone,
  actions,
  children,
}: DialogProps): ReactElement | null {
  const { isPresented, progress } = useOverlayPresence(isOpen, onClosed);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));
  if (!isPresented) {
    return null;
  }

  return (
    <Overlay isOpen={isOpen} onClose={onClose} label={title} progress={progress} placement="center">
      <Animated.View style={[styles.panel, entranceStyle]}>
        <Card flexShrink={1} padding={20} paddingTop={24} gap={18} borderRadius="$panel">
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <YStack alignItems="center" gap={8}>
              {icon && <IconTile icon={icon} tone={tone} size={56} />}
              <Heading variant="subtitle" textAlign="center" marginTop={icon ? 4 : 0}>
                {title}
              </Heading>
              {message ? (
                <Text color="$muted" textAlign="center">
                  {message}
                </Text>
              ) : null}
            </YStack>
            {children}
          </ScrollView>
          <YStack gap={8}>{actions}</YStack>
        </Card>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, alignSelf: "center", width: "88%", maxWidth: 380, marginBottom: 24 },
  content: { gap: 16 },
});
