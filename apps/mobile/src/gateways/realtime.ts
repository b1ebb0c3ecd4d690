import type { RealtimeEvent } from "@remontada/api-client";

export interface RealtimeListener {
  onOpen(): void;
  onEvent(event: RealtimeEvent): void;
  /** Called once, when the connection fails or the server closes it. */
  onClose(): void;
}

export interface RealtimeGateway {
  /** Opens one connection. The returned function closes it without calling `onClose`. */
  connect(socketToken: string, listener: RealtimeListener): () => void;
}
