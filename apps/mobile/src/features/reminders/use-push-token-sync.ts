import { updateOwnSettings } from "@remontada/api-client";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useGateways } from "../../gateways";
import { useReminderPermission } from "./use-reminder-permission";

/** Sends `register()`'s result as `pushToken`, on launch and when the permission changes. */
export function usePushTokenSync(): void {
  const { push } = useGateways();
  const { permission, isAllowed } = useReminderPermission();
  const { mutate: sendToken } = useMutation({
    // Waits for a connection. Android would show its prompt again if `register()` ran while denied.
    networkMode: "online",
    mutationFn: async (canRegister: boolean) =>
      updateOwnSettings({ body: { pushToken: canRegister ? await push.register() : null } }),
  });
  const isAnswered = isAllowed || permission === "denied";

  useEffect(() => {
    if (isAnswered) {
      sendToken(isAllowed);
    }
  }, [isAnswered, isAllowed, sendToken]);
}
