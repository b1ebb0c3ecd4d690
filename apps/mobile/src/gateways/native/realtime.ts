import { resolveApiUrl } from "@remontada/api-client";

import type { RealtimeGateway } from "../realtime";

export const webSocketRealtime: RealtimeGateway = {
  connect(socketToken, listener) {
    const url = resolveApiUrl(`/ws?token=${encodeURIComponent(socketToken)}`);
    const socket = new WebSocket(url.replace(/^http/, "ws"));
    const handleMessage = (message: MessageEvent<string>): void =>
      listener.onEvent(JSON.parse(message.data));

    socket.addEventListener("open", listener.onOpen);
    socket.addEventListener("message", handleMessage);
    socket.addEventListener("close", listener.onClose);

    return () => {
      socket.removeEventListener("open", listener.onOpen);
      socket.removeEventListener("message", handleMessage);
      socket.removeEventListener("close", listener.onClose);
      socket.close();
    };
  },
};
