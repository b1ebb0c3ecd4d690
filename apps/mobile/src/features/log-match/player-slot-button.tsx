import type { PlayerSummary } from "@remontada/api-client";
import {
  Avatar,
  Icon,
  MIN_TOUCH_SIZE,
  Text,
  Touchable,
  useIsNarrow,
  XStack,
  YStack,
} from "@remontada/ui";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getShortName } from "../../format/names";

const AVATAR_SIZE = 30;

interface PlayerSlotButtonProps {
  player: PlayerSummary | null;
  slotKind: "viewer" | "partner" | "opponent";
  onPress: () => void;
}

export function PlayerSlotButton({
  player,
  slotKind,
  onPress,
}: PlayerSlotButtonProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const emptyLabel = t(slotKind === "opponent" ? "logMatch.addOpponent" : "logMatch.addPartner");

  const content = (
    <XStack minHeight={MIN_TOUCH_SIZE} gap={8} alignItems="center">
      {player === null ? (
        <YStack
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="$pill"
          backgroundColor="$primarySoft"
        >
          <Icon icon={Plus} size={16} color="primary" />
        </YStack>
      ) : (
        <Avatar person={player} size={AVATAR_SIZE} />
      )}
      <Text
        variant={isNarrow ? "label" : "bodyStrong"}
        color={player === null ? "$primary" : "$text"}
        flex={1}
        numberOfLines={2}
      >
        {player === null ? emptyLabel : (isNarrow && getShortName(player)) || player.displayName}
      </Text>
    </XStack>
  );

  // The logger must be one of the four players.
  if (slotKind === "viewer") return content;
  return (
    <Touchable
      aria-label={
        player === null ? emptyLabel : t("logMatch.changePlayer", { name: player.displayName })
      }
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
