import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { Keyboard } from "react-native";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { durations } from "../theme/metrics";

/** Time for the platform to remove a modal window after its exit animation. */
const DISMISSAL_DELAY = 60;

// iOS refuses to present a modal while a sibling is still on screen, so an overlay that opens
// while others are closing waits for them.
const pendingDismissals = new Set<Promise<void>>();

interface OverlayPresence {
  isPresented: boolean;
  /** 0 when hidden, 1 when fully shown. */
  progress: SharedValue<number>;
}

export function useOverlayPresence(isOpen: boolean, onClosed?: () => void): OverlayPresence {
  const [isPresented, setIsPresented] = useState(false);
  const progress = useSharedValue(0);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  const isClosing = isPresented && !isOpen;

  // A layout effect, so that it registers before the passive effect of an overlay that opens in the same commit.
  useLayoutEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    progress.set(withTiming(0, { duration: durations.exit }));
    let resolveDismissal: () => void;
    const dismissal = new Promise<void>((resolve) => {
      resolveDismissal = resolve;
    });
    pendingDismissals.add(dismissal);
    let hasExited = false;
    const finishDismissal = (): void => {
      pendingDismissals.delete(dismissal);
      resolveDismissal();
    };
    const exitTimeout = setTimeout(() => {
      hasExited = true;
      setIsPresented(false);
      setTimeout(() => {
        finishDismissal();
        notifyClosed();
      }, DISMISSAL_DELAY);
    }, durations.exit);
    return () => {
      if (!hasExited) {
        clearTimeout(exitTimeout);
        finishDismissal();
      }
    };
  }, [isClosing, progress]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    let isCancelled = false;
    const presentOverlay = (): void => {
      if (!isCancelled) {
        Keyboard.dismiss();
        setIsPresented(true);
        progress.set(
          withTiming(1, { duration: durations.enter, easing: Easing.out(Easing.cubic) }),
        );
      }
    };
    if (pendingDismissals.size === 0) {
      presentOverlay();
    } else {
      void Promise.all(pendingDismissals).then(presentOverlay);
    }
    return () => {
      isCancelled = true;
    };
  }, [isOpen, progress]);

  return { isPresented, progress };
}
