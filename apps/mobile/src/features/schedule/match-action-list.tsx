import { ListGroup, ListRow } from "@remontada/ui";
import { useRouter } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CancelMatchDialog, WithdrawDialog } from "./match-dialogs";
import { isViewerPlaying, type ScheduledMatch } from "./scheduled-match";
import { useCalendarExport } from "./use-calendar-export";

interface MatchActionListProps {
  match: ScheduledMatch;
  isUpcoming: boolean;
}

export function MatchActionList({ match, isUpcoming }: MatchActionListProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const calendar = useCalendarExport(match);
  const [openDialog, setOpenDialog] = useState<"withdraw" | "cancel" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const isPlaying = isViewerPlaying(match);
  const canEdit = match.actions.includes("reschedule");
  if (!isPlaying && !canEdit) {
    return null;
  }

  return (
    <>
      <ListGroup>
        {isPlaying && isUpcoming && calendar.isAvailable && (
          <ListRow
            icon={CalendarPlus}
            title={t("schedule.actions.addToCalendar")}
            onPress={calendar.addToCalendar}
          />
        )}
        {canEdit && (
          <ListRow
            icon={Pencil}
            title={t("schedule.actions.edit")}
            hasChevron
            onPress={() =>
              router.navigate({ pathname: "/matches/schedule", params: { editMatchId: match.id } })
            }
          />
        )}
        {isPlaying && (
          <ListRow
            icon={Repeat}
            title={t("schedule.actions.repeat")}
            hasChevron
            onPress={() =>
              router.navigate({
                pathname: "/matches/schedule",
                params: { repeatMatchId: match.id },
              })
            }
          />
        )}
        {match.actions.includes("decline") && match.schedule.viewerResponse === "accepted" && (
          <ListRow
            icon={UserMinus}
            title={t("schedule.actions.withdraw")}
            isDestructive
            onPress={() => setOpenDialog("withdraw")}
          />
        )}
        {match.actions.includes("cancel") && (
          <ListRow
            icon={CalendarX}
            title={t("schedule.actions.cancel")}
            isDestructive
            onPress={() => setOpenDialog("cancel")}
          />
        )}
      </ListGroup>
      <WithdrawDialog match={match} isOpen={openDialog === "withdraw"} onClose={closeDialog} />
      <CancelMatchDialog match={match} isOpen={openDialog === "cancel"} onClose={closeDialog} />
    </>
  );
}
