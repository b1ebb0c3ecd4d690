import { showToast } from "@remontada/ui";
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/use-is-online";
import { resumeMatchQueue } from "../../stores/match-queue";
import { useViewerId } from "../../stores/session";
import { findNextEntry, getDueTime } from "./response-table";
import { sendEntry } from "./send-entry";
import { useQueueEntries } from "./use-queue-entries";

/** Sends the viewer's queued results one at a time. Each stored outcome schedules the next attempt. */
export function MatchQueueSender(): null {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const nextEntry = findNextEntry(useQueueEntries() ?? []);

  useEffect(() => {
    void resumeMatchQueue(viewerId);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void resumeMatchQueue(viewerId);
    });
  }, [viewerId, isOnline]);

  useEffect(() => {
    if (!isOnline || nextEntry === undefined) return undefined;
    const timeout = setTimeout(
      async () => {
        const outcome = await sendEntry(queryClient, viewerId, nextEntry);
        if (outcome.status === "sent") {
          showToast({ tone: "success", message: t("matchQueue.sentToast") });
        } else if (outcome.status === "draft") {
          showToast({
            tone: "danger",
            message: t("matchQueue.rejectedToast"),
          });
        }
      },
      Math.max(getDueTime(nextEntry) - Date.now(), 0),
    );
    return () => clearTimeout(timeout);
  }, [isOnline, nextEntry, queryClient, viewerId, t]);

  return null;
}
