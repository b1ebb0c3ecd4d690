import { createSocketToken, type RealtimeEvent } from "@remontada/api-client";

import type { ChangeEvent } from "../../api/invalidation";
import type { RealtimeGateway } from "../../gateways";

/** The server sends a ping every 25 seconds, so this allows for one lost ping. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface RealtimeConnectionOptions {
  gateway: RealtimeGateway;
  /** Whether events may have been missed before the first attempt. */
  needsResync: boolean;
  onChange: (event: ChangeEvent) => void;
}

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a socket open until the returned function is called. */
export function startRealtimeConnection({
  gateway,
  needsResync,
  onChange,
}: RealtimeConnectionOptions): () => void {
  const abortController = new AbortController();
  let hasMissedEvents = needsResync;
  let failureCount = 0;
  let closeSocket: (() => void) | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    clearTimeout(timeout);
    closeSocket?.();
    closeSocket = undefined;
  }

  function scheduleReconnection(): void {
    disconnect();
    hasMissedEvents = true;
    timeout = setTimeout(() => void connect(), getRetryDelay(failureCount));
    failureCount += 1;
  }

  // A connection that drops without a close frame raises no event on a phone.
  function restartHeartbeatTimeout(): void {
    clearTimeout(timeout);
    timeout = setTimeout(scheduleReconnection, HEARTBEAT_TIMEOUT_MS);
  }

  function handleOpen(): void {
    if (hasMissedEvents) {
      hasMissedEvents = false;
      onChange({ type: "resync" });
    }
  }

  function handleEvent({ type, ...ids }: RealtimeEvent): void {
    // The server accepts a socket before it rejects its token, so only a message proves success.
    failureCount = 0;
    restartHeartbeatTimeout();
    if (type !== "ping") {
      onChange({ type, ...ids });
    }
  }

  async function connect(): Promise<void> {
    const response = await createSocketToken({ signal: abortController.signal }).catch(() => null);
    if (abortController.signal.aborted) {
      return;
    }
    if (response === null) {
      scheduleReconnection();
      return;
    }
    restartHeartbeatTimeout();
    closeSocket = gateway.connect(response.data.token, {
      onOpen: handleOpen,
      onEvent: handleEvent,
      onClose: scheduleReconnection,
    });
  }

  void connect();

  return () => {
    abortController.abort();
    disconnect();
  };
}
