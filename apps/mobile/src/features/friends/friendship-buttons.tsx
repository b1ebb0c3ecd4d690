import type { PlayerSummary } from "@remontada/api-client";
import { Button, IconButton, useIsNarrow } from "@remontada/ui";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RequestButtons } from "../../components/request-buttons";
import {
  useAcceptFriendRequest,
  useRemoveFriendship,
  useSendFriendRequest,
} from "./use-friendship-actions";

interface FriendshipButtonProps {
  player: PlayerSummary;
}

export function AddFriendButton({ player }: FriendshipButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, onPress } = useSendFriendRequest(player);
  const label = t("friends.addPlayer", { name: player.displayName });
  const buttonProps = { variant: "soft", icon: UserPlus, isLoading: isPending, onPress } as const;

  return useIsNarrow() ? (
    <IconButton label={label} {...buttonProps} />
  ) : (
    <Button size="small" label={t("friends.add")} aria-label={label} {...buttonProps} />
  );
}

export function CancelRequestButton({ player }: FriendshipButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, onPress } = useRemoveFriendship(player, "cancelled");

  return (
    <Button
      size="small"
      variant="outline"
      label={t("common.cancel")}
      aria-label={t("friends.cancelPlayer", { name: player.displayName })}
      isLoading={isPending}
      onPress={onPress}
    />
  );
}

export function AnswerRequestButtons({ player }: FriendshipButtonProps): ReactElement {
  const { t } = useTranslation();
  const accept = useAcceptFriendRequest(player);
  const decline = useRemoveFriendship(player, "declined");
  const name = player.displayName;

  return (
    <RequestButtons
      acceptText={t("friends.accept")}
      accept={{ ...accept, label: t("friends.acceptPlayer", { name }) }}
      decline={{ ...decline, label: t("friends.declinePlayer", { name }) }}
    />
  );
}
