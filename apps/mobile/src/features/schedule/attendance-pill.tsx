import type { MatchSchedule } from "@remontada/api-client";
import { Pill } from "@remontada/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function AttendancePill({ schedule }: { schedule: MatchSchedule }): ReactElement {
  const { t } = useTranslation();
  const unansweredCount = schedule.participants.filter(
    ({ response }) => response === "invited",
  ).length;

  if (schedule.openSlotCount > 0) {
    return <Pill label={t("schedule.attendance.open", { count: schedule.openSlotCount })} />;
  }
  if (unansweredCount > 0) {
    return (
      <Pill
        tone="warning"
        label={t("schedule.attendance.unanswered", { count: unansweredCount })}
      />
    );
  }
  return <Pill tone="success" icon={Check} label={t("schedule.attendance.complete")} />;
}
