import { listRemindersOptions, type ReminderPage } from "@remontada/api-client";
import { useQuery } from "@tanstack/react-query";

import type { ApiQuery } from "../../api/query-types";

/** iOS keeps 64 scheduled notifications per app. */
const MAX_SCHEDULED_COUNT = 50;

/** The viewer's nearest reminders. They change while the app is closed or offline. */
export function useReminders(): ApiQuery<ReminderPage> {
  return useQuery({
    ...listRemindersOptions({ query: { limit: MAX_SCHEDULED_COUNT } }),
    refetchOnWindowFocus: "always",
    refetchOnReconnect: "always",
  });
}
