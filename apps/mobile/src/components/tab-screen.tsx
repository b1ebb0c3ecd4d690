import { Screen, TitleHeader, XStack } from "@remontada/ui";
import type { ReactElement, ReactNode } from "react";

import { useIsOnline } from "../hooks/use-is-online";
import { DataAge, OfflineLabel } from "./offline-label";

interface TabScreenProps {
  title: string;
  trailing?: ReactNode;
  /** The `dataUpdatedAt` of the screen's main query, shown while offline. */
  updatedAt?: number;
  children: ReactNode;
}

/** A tab's root screen. Its body does not scroll: use `ScrollContent` or `PaginatedList`. */
export function TabScreen({ title, trailing, updatedAt, children }: TabScreenProps): ReactElement {
  const isOnline = useIsOnline();
  const headerActions = (
    <XStack gap={10} alignItems="center">
      <XStack>
        <OfflineLabel />
      </XStack>
      {trailing}
    </XStack>
  );

  return (
    <Screen header={<TitleHeader title={title} trailing={headerActions} />}>
      {!isOnline && updatedAt ? (
        <DataAge updatedAt={updatedAt} paddingHorizontal="$screen" paddingBottom={6} />
      ) : null}
      {children}
    </Screen>
  );
}
