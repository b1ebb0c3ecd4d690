import type { PlayerSummary } from "@remontada/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProfileLinkRow } from "../players/profile-link-row";
import { AnswerRequestButtons, CancelRequestButton } from "./friendship-buttons";

interface FriendRequestRowProps {
  player: PlayerSummary;
  direction: "incoming" | "outgoing";
}

export function FriendRequestRow({ player, direction }: FriendRequestRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ProfileLinkRow
      player={player}
      subtitle={t(`friends.${direction}`)}
      subtitleLineCount={2}
      actions={
        direction === "incoming" ? (
          <AnswerRequestButtons player={player} />
        ) : (
          <CancelRequestButton player={player} />
        )
      }
    />
  );
}
