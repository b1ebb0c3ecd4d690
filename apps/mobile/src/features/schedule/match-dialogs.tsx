import type { MatchView } from "@remontada/api-client";
import CalendarX from "lucide-react-native/icons/calendar-x";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { useCancelMatch } from "./use-cancel-match";
import { useDeclineInvitation } from "./use-invitation-responses";

interface MatchDialogProps {
  match: MatchView;
  isOpen: boolean;
  onClose: () => void;
}

export function WithdrawDialog({ match, isOpen, onClose }: MatchDialogProps): ReactElement {
  const { t } = useTranslation();
  const decline = useDeclineInvitation();

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      isPending={decline.isPending}
      icon={UserMinus}
      title={t("schedule.declineDialog.title")}
      message={t("schedule.declineDialog.message")}
      confirmLabel={t("schedule.declineDialog.confirm")}
      cancelLabel={t("schedule.declineDialog.keep")}
      onConfirm={() => decline.mutate({ path: { matchId: match.id } }, { onSettled: onClose })}
      onCancel={onClose}
    />
  );
}

export function CancelMatchDialog({ match, isOpen, onClose }: MatchDialogProps): ReactElement {
  const { t } = useTranslation();
  const cancellation = useCancelMatch(match);

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      isPending={cancellation.isPending}
      icon={CalendarX}
      title={t("schedule.cancelDialog.title")}
      message={t("schedule.cancelDialog.message")}
      confirmLabel={t("schedule.actions.cancel")}
      cancelLabel={t("schedule.cancelDialog.keep")}
      onConfirm={() => cancellation.mutate({ path: { matchId: match.id } }, { onSettled: onClose })}
      onCancel={onClose}
    />
  );
}
