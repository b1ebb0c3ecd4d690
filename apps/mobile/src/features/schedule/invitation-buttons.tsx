import { Button, type ButtonProps, XStack } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScheduledMatch } from "./scheduled-match";
import {
  useAcceptInvitation,
  useDeclineInvitation,
  useTakeOpenSlot,
} from "./use-invitation-responses";

interface InvitationButtonsProps extends Pick<ButtonProps, "size"> {
  match: ScheduledMatch;
}

export function canJoin({ actions }: ScheduledMatch): boolean {
  return actions.includes("accept") || actions.includes("take_slot");
}

/** The viewer's answer to a match for which `canJoin` holds. */
export function InvitationButtons({ match, size }: InvitationButtonsProps): ReactElement {
  const { t } = useTranslation();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const takeSlot = useTakeOpenSlot();
  const request = { path: { matchId: match.id } };

  if (!match.actions.includes("accept")) {
    return (
      <Button
        size={size}
        variant={size === "small" ? "soft" : "primary"}
        label={t("schedule.actions.takeSlot")}
        isLoading={takeSlot.isPending}
        onPress={() => takeSlot.mutate(request)}
      />
    );
  }

  return (
    <XStack gap={8}>
      {match.actions.includes("decline") && (
        <Button
          flex={1}
          size={size}
          variant="outline"
          label={t("schedule.actions.decline")}
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={() => decline.mutate(request)}
        />
      )}
      <Button
        flex={1}
        size={size}
        variant={match.schedule.viewerResponse === "declined" ? "soft" : "primary"}
        label={t("schedule.actions.accept")}
        isLoading={accept.isPending}
        isDisabled={decline.isPending}
        onPress={() => accept.mutate(request)}
      />
    </XStack>
  );
}
