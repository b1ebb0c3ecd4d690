import {
  acceptFriendRequestMutation,
  type PlayerSummary,
  removeFriendshipMutation,
  sendFriendRequestMutation,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ChangeEvent } from "../../api/invalidation";
import { useApiMutation } from "../../api/use-api-mutation";

interface FriendshipAction {
  isPending: boolean;
  onPress: () => void;
}

function getEvent(): ChangeEvent {
  return { type: "friend.changed" };
}

export function useSendFriendRequest({ id, displayName }: PlayerSummary): FriendshipAction {
  const { t } = useTranslation();
  const { isPending, mutate } = useApiMutation(sendFriendRequestMutation(), {
    getEvent,
    onSuccess: () => showToast({ message: t("friends.toast.sent", { name: displayName }) }),
  });
  return { isPending, onPress: () => mutate({ path: { playerId: id } }) };
}

export function useAcceptFriendRequest({ id, displayName }: PlayerSummary): FriendshipAction {
  const { t } = useTranslation();
  const { isPending, mutate } = useApiMutation(acceptFriendRequestMutation(), {
    getEvent,
    onSuccess: () => showToast({ message: t("friends.toast.accepted", { name: displayName }) }),
  });
  return { isPending, onPress: () => mutate({ path: { playerId: id } }) };
}

/** One route declines a request, cancels a request and removes a friend; `outcome` selects the toast. */
export function useRemoveFriendship(
  { id, displayName }: PlayerSummary,
  outcome: "declined" | "cancelled" | "removed",
  onRemoved?: () => void,
): FriendshipAction {
  const { t } = useTranslation();
  const { isPending, mutate } = useApiMutation(removeFriendshipMutation(), {
    getEvent,
    onSuccess() {
      onRemoved?.();
      showToast({ message: t(`friends.toast.${outcome}`, { name: displayName }), tone: "neutral" });
    },
  });
  return { isPending, onPress: () => mutate({ path: { playerId: id } }) };
}
