import { ScreenScroll } from "@remontada/ui";
import type { ReactElement, ReactNode } from "react";

import { useRefresh } from "../hooks/use-refresh";

interface ScrollContentProps {
  /** Enables pull to refresh. Usually a query's `refetch`. */
  onRefresh?: () => Promise<unknown>;
  gap?: number;
  children: ReactNode;
}

export function ScrollContent({ onRefresh, gap, children }: ScrollContentProps): ReactElement {
  const { isRefreshing, refresh } = useRefresh(async () => onRefresh?.());
  return (
    <ScreenScroll onRefresh={onRefresh && refresh} isRefreshing={isRefreshing} gap={gap}>
      {children}
    </ScreenScroll>
  );
}
