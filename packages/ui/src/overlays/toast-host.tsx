import { XStack } from "@tamagui/stacks";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { type ReactElement, useEffect, useId } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconTile } from "../display/tiles";
import { Text } from "../primitives/text";
import { useEntranceProgress } from "../primitives/use-entrance-progress";
import { durations } from "../theme/metrics";
import { useColors } from "../theme/use-colors";
import { dismissToast, registerOverlayHost, type Toast, useToastStore } from "./toast-store";

const toneAppearance = {
  success: { icon: CircleCheck, tileTone: "success", duration: 3000 },
  neutral: { icon: Info, tileTone: "primary", duration: 4000 },
  danger: { icon: CircleAlert, tileTone: "danger", duration: 6000 },
} as const;

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { icon, tileTone, duration } = toneAppearance[toast.tone ?? "success"];
  const progress = useEntranceProgress(durations.enter);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * 24 }],
  }));

  useEffect(() => {
    const timeout = setTimeout(dismissToast, duration);
    return () => clearTimeout(timeout);
  }, [toast, duration]);

  return (
    <Animated.View style={[styles.position, { top: insets.top + 2 }, entranceStyle]}>
      <XStack
        padding={10}
        paddingRight={16}
        gap={10}
        alignItems="center"
        borderRadius="$card"
        borderWidth={1}
        borderColor="$border"
        backgroundColor="$surfaceRaised"
        style={{ boxShadow: `0 6px 20px ${colors.shadow}` }}
      >
        <IconTile icon={icon} tone={tileTone} size={34} />
        <Text role="status" variant="label" flex={1}>
          {toast.message}
        </Text>
      </XStack>
    </Animated.View>
  );
}

export function RootToastHost(): ReactElement | null {
  const toast = useToastStore((state) => (state.overlayHostIds.length === 0 ? state.toast : null));
  return toast && <ToastCard toast={toast} />;
}

/** A sheet or dialog has its own native window, which covers the root host. */
export function OverlayToastHost(): ReactElement | null {
  const hostId = useId();
  const toast = useToastStore((state) =>
    state.overlayHostIds.at(-1) === hostId ? state.toast : null,
  );

  useEffect(() => registerOverlayHost(hostId), [hostId]);

  return toast && <ToastCard toast={toast} />;
}

const styles = StyleSheet.create({
  // Touches pass through, so a toast never blocks the header beneath it.
  position: {
    position: "absolute",
    left: 8,
    right: 8,
    pointerEvents: "none",
  },
});
