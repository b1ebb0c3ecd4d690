import { XStack } from "@remontada/ui";
import type { ReactElement } from "react";

import { useIsOnline } from "../hooks/use-is-online";
import { DataAge, OfflineLabel } from "./offline-label";

interface OfflineStatusProps {
  /** The `dataUpdatedAt` of the screen's main query. */
  updatedAt?: number;
}

/** A line below a header with the offline label and the data's age. Renders nothing while online. */
export function OfflineStatus({ updatedAt }: OfflineStatusProps): ReactElement | null {
  if (useIsOnline()) {
    return null;
  }
  return (
    <XStack
      paddingHorizontal="$screen"
      paddingBottom={8}
      gap={8}
      alignItems="center"
      justifyContent="center"
    >
      <OfflineLabel />
      {updatedAt ? <DataAge updatedAt={updatedAt} flexShrink={1} /> : null}
    </XStack>
  );
}
