import { showToast } from "@remontada/ui";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useGateways } from "../../gateways";
import { getAttendingPlayers, type ScheduledMatch } from "./scheduled-match";

/** The usual length of a court booking. */
const MATCH_DURATION_MS = 90 * 60 * 1000;

interface CalendarExport {
  isAvailable: boolean;
  addToCalendar: () => void;
}

export function useCalendarExport(match: ScheduledMatch): CalendarExport {
  const { t } = useTranslation();
  const { calendar } = useGateways();
  const { data: isAvailable = false } = useQuery({
    queryKey: ["calendarAvailability"],
    queryFn: () => calendar.isAvailable(),
    networkMode: "always",
    refetchOnWindowFocus: "always",
  });
  const { mutate, isPending } = useMutation({
    mutationFn: () => {
      const startDate = new Date(match.scheduledAt);
      return calendar.addEvent({
        title: t("schedule.calendarEvent.title", {
          name: match.league?.name ?? t("common.friendly"),
        }),
        startDate,
        endDate: new Date(startDate.getTime() + MATCH_DURATION_MS),
        location: match.club ? `${match.club.name}, ${match.club.city}` : undefined,
        notes: getAttendingPlayers(match)
          .map(({ displayName }) => displayName)
          .join("\n"),
      });
    },
    onSuccess: (outcome) => {
      if (outcome === "saved") {
        showToast({ message: t("schedule.toasts.calendarSaved"), tone: "success" });
      }
    },
    onError: () => showToast({ message: t("schedule.toasts.calendarFailed"), tone: "danger" }),
  });

  function addToCalendar(): void {
    if (!isPending) {
      mutate();
    }
  }

  return { isAvailable, addToCalendar };
}
