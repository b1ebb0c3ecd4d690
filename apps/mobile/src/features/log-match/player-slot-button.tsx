import type { PlayerSummary } from "@remontada/api-client";
import {
  Avatar,
  Icon,
  MIN_TOUCH_SIZE,
  SpokenSummary,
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
/** A longer name would not fit on one line beside the score. */
const MAX_FULL_NAME_LENGTH = 15;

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

  const formatName = (person: PlayerSummary): string =>
    isNarrow || person.displayName.length > MAX_FULL_NAME_LENGTH
      ? getShortName(person)
      : person.displayName;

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
        numberOfLines={player === null ? 2 : 1}
      >
        {player === null ? emptyLabel : formatName(player)}
      </Text>
    </XStack>
  );

  // The logger must be one of the four players.
  if (slotKind === "viewer") return content;
  return (
    <Touchable onPress={onPress}>
      {player === null ? (
        content
      ) : (
        <SpokenSummary label={t("logMatch.changePlayer", { name: player.displayName })}>
          {content}
        </SpokenSummary>
      )}
    </Touchable>
  );
}
