import type { PlayerProfile } from "@remontada/api-client";
import { Banner, Button, Card, ListGroup, ListRow, Text, XStack } from "@remontada/ui";
import Ban from "lucide-react-native/icons/ban";
import Clock from "lucide-react-native/icons/clock";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getShortName } from "../../format/names";
import { CancelRequestButton } from "../friends/friendship-buttons";
import { RemoveFriendDialog } from "../friends/remove-friend-dialog";
import {
  useAcceptFriendRequest,
  useRemoveFriendship,
  useSendFriendRequest,
} from "../friends/use-friendship-actions";
import { useUnblockPlayer } from "../settings/use-blocked-players";

interface PanelProps {
  player: PlayerProfile;
}

function BlockedPanel({ player }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const { mutate } = useUnblockPlayer(player.displayName);
  return (
    <Banner
      icon={Ban}
      message={t("moderation.block.notice")}
      action={{
        label: t("settings.blocked.unblock"),
        onPress: () => mutate({ path: { playerId: player.id } }),
      }}
    />
  );
}

function AddFriendPanel({ player }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, onPress } = useSendFriendRequest(player);
  return (
    <Button
      icon={UserPlus}
      label={t("friends.addFriend")}
      isLoading={isPending}
      onPress={onPress}
    />
  );
}

function IncomingRequestPanel({ player }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const accept = useAcceptFriendRequest(player);
  const decline = useRemoveFriendship(player, "declined");

  return (
    <Card gap={12}>
      <Text variant="bodyStrong">
        {t("players.wantsFriendship", { name: getShortName(player) })}
      </Text>
      <XStack gap={8}>
        <Button
          flex={1}
          size="small"
          variant="outline"
          label={t("players.decline")}
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={decline.onPress}
        />
        <Button
          flex={1}
          size="small"
          label={t("friends.accept")}
          isLoading={accept.isPending}
          isDisabled={decline.isPending}
          onPress={accept.onPress}
        />
      </XStack>
    </Card>
  );
}

function OutgoingRequestPanel({ player }: PanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon={Clock}
        title={t("friends.outgoing")}
        actions={<CancelRequestButton player={player} />}
      />
    </ListGroup>
  );
}

function FriendPanel({ player }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Banner
        tone="success"
        icon={UserCheck}
        message={t("players.isFriend")}
        action={{ label: t("common.remove"), onPress: () => setIsConfirming(true) }}
      />
      <RemoveFriendDialog
        player={player}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const PANELS_BY_FRIENDSHIP = {
  none: AddFriendPanel,
  incoming: IncomingRequestPanel,
  outgoing: OutgoingRequestPanel,
  friends: FriendPanel,
};

/** The viewer's relationship to another account, with the action that changes it. */
export function FriendshipPanel({ player }: PanelProps): ReactElement {
  const Panel = player.isBlocked ? BlockedPanel : PANELS_BY_FRIENDSHIP[player.friendship];
  return <Panel player={player} />;
}
