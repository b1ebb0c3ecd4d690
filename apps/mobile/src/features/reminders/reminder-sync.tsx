import { useRouter } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { useGateways } from "../../gateways";
import { ReminderPrompt } from "./reminder-prompt";
import { usePushTokenSync } from "./use-push-token-sync";
import { useReminderReconciliation } from "./use-reminder-reconciliation";

/** Mounted once the session is restored, so a tap that launched the app can open its match. */
export function ReminderSync(): ReactElement {
  const { push } = useGateways();
  const router = useRouter();
  useReminderReconciliation();
  usePushTokenSync();

  // Android can report a launching tap twice, and `navigate` does not repeat the current screen.
  useEffect(
    () => push.subscribeToTaps((matchId) => router.navigate(`/matches/${matchId}`)),
    [push, router],
  );

  return <ReminderPrompt />;
}
