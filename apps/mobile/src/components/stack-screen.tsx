import { NavigationHeader, type NavigationHeaderProps, Screen } from "@remontada/ui";
import type { ReactElement, ReactNode } from "react";

import { useGoBack } from "../hooks/use-go-back";
import { OfflineStatus } from "./offline-status";

interface StackScreenProps extends Omit<NavigationHeaderProps, "onBack"> {
  /** The `dataUpdatedAt` of the screen's main query, shown while offline. */
  updatedAt?: number;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs. Its body does not scroll: use `ScrollContent` or `PaginatedList`. */
export function StackScreen({
  updatedAt,
  footer,
  children,
  ...headerProps
}: StackScreenProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen header={<NavigationHeader onBack={goBack} {...headerProps} />} footer={footer}>
      <OfflineStatus updatedAt={updatedAt} />
      {children}
    </Screen>
  );
}
