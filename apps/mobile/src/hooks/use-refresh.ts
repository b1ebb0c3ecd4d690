import { useState } from "react";

import { useIsOnline } from "./use-is-online";

interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Pull-to-refresh state. A query's `isRefetching` would also show the spinner for socket events. */
export function useRefresh(refetch: () => Promise<unknown>): Refresh {
  const isOnline = useIsOnline();
  const [isRefetching, setIsRefetching] = useState(false);

  function refresh(): void {
    setIsRefetching(true);
    void refetch().finally(() => setIsRefetching(false));
  }

  // An offline refetch stays pending until the connection returns.
  return { isRefreshing: isRefetching && isOnline, refresh };
}
