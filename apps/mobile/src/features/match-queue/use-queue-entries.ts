import { type QueueEntry, useMatchQueueStore } from "../../stores/match-queue";
import { useViewerId } from "../../stores/session";

/** Returns the viewer's queued results and drafts, or undefined until storage has been read. */
export function useQueueEntries(): QueueEntry[] | undefined {
  const viewerId = useViewerId();
  return useMatchQueueStore((state) => state.entriesByPlayerId[viewerId]);
}
