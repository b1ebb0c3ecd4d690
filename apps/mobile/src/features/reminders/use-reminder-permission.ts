import { useMutation, useQuery } from "@tanstack/react-query";

import { type PushPermission, useGateways } from "../../gateways";

interface ReminderPermission {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** True when notifications can be shown, punctually or not. */
  isAllowed: boolean;
  /** Shows the system prompt the first time, and opens the system settings afterwards. */
  requestPermission: () => void;
}

export function useReminderPermission(): ReminderPermission {
  const { push } = useGateways();
  const { data: permission, refetch } = useQuery({
    queryKey: ["pushPermission"],
    queryFn: () => push.getPermission(),
    networkMode: "always",
    // The player changes it in the system settings, while the app is in the background.
    refetchOnWindowFocus: "always",
  });
  const { mutate } = useMutation({
    mutationFn: async (): Promise<void> => {
      await (permission === "undetermined" ? push.register() : push.openSettings());
    },
    onSettled: () => refetch(),
  });

  return {
    permission,
    isAllowed: permission === "granted" || permission === "inexact",
    requestPermission: () => mutate(),
  };
}
