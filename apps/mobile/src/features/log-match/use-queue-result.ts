import { showToast } from "@remontada/ui";
import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useGateways } from "../../gateways";
import { useIsOnline } from "../../hooks/use-is-online";
import { enqueueResult, type QueuedEntry, type QueueEntry } from "../../stores/match-queue";
import { useViewerId } from "../../stores/session";
import { sendEntry, type SendOutcome } from "../match-queue/send-entry";
import type { SaveResult } from "./save-result";

/** After this the form closes, and the attempt carries on in the background. */
const FIRST_ATTEMPT_WAIT_MS = 4_000;

/** Refusals that mean that the id belongs to a scheduled match which the viewer cannot convert. */
const UNUSABLE_ID_CODES = ["match_cancelled", "match_not_found", "participant_required"];

function getResendId(entry: QueueEntry): string {
  const { id } = entry.result;
  if (entry.status === "queued") return id;
  return UNUSABLE_ID_CODES.includes(entry.refusal.code) || entry.refusal.duplicateMatchId === id
    ? randomUUID()
    : id;
}

/** Saves a new result through the queue. `initialEntry` is the draft that it replaces, if any. */
export function useQueueResult(
  scheduledMatchId: string | undefined,
  initialEntry: QueueEntry | undefined,
): SaveResult {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const viewerId = useViewerId();
  const isOnline = useIsOnline();
  const { crashReporter } = useGateways();
  const storedEntryRef = useRef(initialEntry);

  function waitForFirstAttempt(entry: QueuedEntry): Promise<SendOutcome> {
    const timeout = new Promise<SendOutcome>((resolve) =>
      setTimeout(() => resolve(entry), FIRST_ATTEMPT_WAIT_MS),
    );
    return Promise.race([sendEntry(queryClient, viewerId, entry), timeout]);
  }

  return async function queueResult(result) {
    const storedEntry = storedEntryRef.current;
    const id = storedEntry ? getResendId(storedEntry) : (scheduledMatchId ?? randomUUID());
    try {
      const entry = await enqueueResult(viewerId, { ...result, id }, storedEntry?.result.id);
      storedEntryRef.current = entry;
      const outcome = isOnline ? await waitForFirstAttempt(entry) : entry;
      switch (outcome.status) {
        case "sent":
          showToast({ tone: "success", message: t("logMatch.savedToast") });
          return { status: "saved", matchId: id };
        case "queued":
          showToast({ tone: "neutral", message: t("logMatch.queuedToast") });
          return { status: "queued" };
        case "draft":
          storedEntryRef.current = outcome;
          return { status: "refused", refusal: outcome.refusal };
      }
    } catch (error) {
      crashReporter.reportError(error);
      return {
        status: "refused",
        refusal: {
          code: "storage_failed",
          message: t("logMatch.errors.storage"),
          duplicateMatchId: null,
        },
      };
    }
  };
}
