import { acknowledgeReminders, type Locale, type ReminderView } from "@remontada/api-client";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useGateways } from "../../gateways";
import { usePreferencesStore } from "../../stores/preferences";
import { getSession, useSessionStore, useViewerId } from "../../stores/session";
import { reconcileReminders } from "./reconcile-reminders";
import { useReminderPermission } from "./use-reminder-permission";
import { useReminders } from "./use-reminders";

/** Mutations that share a scope run one at a time, so a sign-out clears whatever was in progress. */
const PUSH_SCOPE = { id: "local-notifications" };

interface ReconciliationInput {
  reminders: ReminderView[];
  isAllowed: boolean;
  language: Locale;
}

/** Keeps the phone's notifications in line with the server's reminders, until sign-out. */
export function useReminderReconciliation(): void {
  const { push, crashReporter } = useGateways();
  const viewerId = useViewerId();
  const language = usePreferencesStore((state) => state.language);
  const { permission, isAllowed } = useReminderPermission();
  const { data, dataUpdatedAt } = useReminders();

  // The server emails every reminder that is missing from this list. After a failure, the next
  // refetch sends it again.
  const { mutate: acknowledge } = useMutation({
    mutationFn: (reminders: ReminderView[]) =>
      acknowledgeReminders({
        body: { reminders: reminders.map(({ matchId, fireAt }) => ({ matchId, fireAt })) },
      }),
  });
  const { mutate: reconcile } = useMutation({
    scope: PUSH_SCOPE,
    mutationFn: (input: ReconciliationInput) =>
      reconcileReminders(push, input.isAllowed ? input.reminders : [], input.language),
    onSuccess: (scheduledReminders, { reminders }) => {
      const isServerOutdated = reminders.some(
        (reminder) => reminder.isAcknowledged !== scheduledReminders.includes(reminder),
      );
      if (isServerOutdated && getSession()?.playerId === viewerId) {
        acknowledge(scheduledReminders);
      }
    },
    onError: (error) => crashReporter.reportError(error),
  });
  const { mutate: cancelAll } = useMutation({
    scope: PUSH_SCOPE,
    mutationFn: () => push.cancelAll(),
  });

  useEffect(() => {
    if (data !== undefined && permission !== undefined) {
      reconcile({ reminders: data.items, isAllowed, language });
    }
  }, [data, dataUpdatedAt, permission, isAllowed, language, reconcile]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        if (session?.playerId !== viewerId) {
          cancelAll();
        }
      }),
    [viewerId, cancelAll],
  );
}
