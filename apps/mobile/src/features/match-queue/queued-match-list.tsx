import { YStack } from "@remontada/ui";
import type { ReactElement } from "react";

import { DraftMatchCard } from "./draft-match-card";
import { QueuedMatchCard } from "./queued-match-card";
import { useQueueEntries } from "./use-queue-entries";

/** The viewer's results that are still on the phone. Renders nothing when there are none. */
export function QueuedMatchList(): ReactElement | null {
  const entries = useQueueEntries() ?? [];
  if (entries.length === 0) return null;

  return (
    <YStack gap="$card">
      {entries.map((entry) =>
        entry.status === "queued" ? (
          <QueuedMatchCard key={entry.result.id} entry={entry} />
        ) : (
          <DraftMatchCard key={entry.result.id} entry={entry} />
        ),
      )}
    </YStack>
  );
}
