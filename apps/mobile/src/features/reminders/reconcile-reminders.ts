import type { Locale, ReminderView } from "@remontada/api-client";

import type { PushGateway } from "../../gateways";
import { buildReminderContent } from "./reminder-content";

/** Makes the phone's notifications equal the future `reminders`, and returns those. */
export async function reconcileReminders(
  push: PushGateway,
  reminders: readonly ReminderView[],
  language: Locale,
): Promise<ReminderView[]> {
  // A cached list can hold reminders that have already fired.
  const futureReminders = reminders.filter(({ fireAt }) => Date.parse(fireAt) > Date.now());

  const expectedIds = new Set(futureReminders.map(({ matchId }) => matchId));
  const obsoleteIds = (await push.listScheduledMatchIds()).filter(
    (matchId) => !expectedIds.has(matchId),
  );
  await Promise.all(obsoleteIds.map((matchId) => push.cancel(matchId)));

  // Unchanged ones are scheduled again too: the language, the time zone or Android's exact-alarm
  // permission may have changed, and a force stop removes alarms that Notifee still lists.
  await Promise.all(
    futureReminders.map((reminder) =>
      push.schedule(
        reminder.matchId,
        new Date(reminder.fireAt),
        buildReminderContent(reminder, language),
      ),
    ),
  );
  return futureReminders;
}
