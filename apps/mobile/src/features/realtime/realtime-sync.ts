import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useSyncExternalStore } from "react";

import { invalidateForEvent } from "../../api/invalidation";
import { useGateways } from "../../gateways";
import { useIsOnline } from "../../hooks/use-is-online";
import { startRealtimeConnection } from "./realtime-connection";

/** Applies socket events to the query cache while the app is online and in the foreground. */
export function RealtimeSync(): null {
  const { realtime } = useGateways();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  // At launch the restored cache is already stale, and a resync would repeat its requests.
  const needsResync = useRef(false);

  useEffect(() => {
    if (!isOnline || !isFocused) {
      needsResync.current = true;
      return undefined;
    }
    return startRealtimeConnection({
      gateway: realtime,
      needsResync: needsResync.current,
      onChange: (event) => void invalidateForEvent(queryClient, event),
    });
  }, [isOnline, isFocused, queryClient, realtime]);

  return null;
}
