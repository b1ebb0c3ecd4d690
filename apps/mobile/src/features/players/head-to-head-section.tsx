import type { HeadToHead, PlayerSummary } from "@remontada/api-client";
import {
  IconTile,
  ListGroup,
  ListRow,
  Pill,
  ProgressBar,
  SectionHeading,
  SpokenSummary,
  Text,
  XStack,
  YStack,
} from "@remontada/ui";
import Handshake from "lucide-react-native/icons/handshake";
import Swords from "lucide-react-native/icons/swords";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getShortName } from "../../format/names";

interface HeadToHeadProps {
  player: PlayerSummary;
  record: HeadToHead;
}

function WinCounts({
  player,
  record: { played, viewerWon, playerWon },
}: HeadToHeadProps): ReactElement {
  const { t } = useTranslation();
  const name = getShortName(player);

  return (
    <YStack padding={16} paddingTop={12} gap={10}>
      <SpokenSummary label={t("players.headToHead.summary", { viewerWon, playerWon, name })}>
        <XStack gap={10} alignItems="center">
          <YStack flex={1}>
            <Text variant="title" fontFamily="$extrabold" color="$primary">
              {viewerWon}
            </Text>
            <Text variant="label">{t("common.you")}</Text>
          </YStack>
          <Pill label={t("players.headToHead.played", { count: played })} />
          <YStack flex={1} alignItems="flex-end">
            <Text variant="title" fontFamily="$extrabold">
              {playerWon}
            </Text>
            <Text variant="label" maxWidth="100%" numberOfLines={1}>
              {name}
            </Text>
          </YStack>
        </XStack>
      </SpokenSummary>
      <ProgressBar
        color="primary"
        fraction={viewerWon / played}
        label={t("players.headToHead.winShare")}
      />
    </YStack>
  );
}

/** The viewer's record against, and together with, `player`. */
export function HeadToHeadSection({ player, record }: HeadToHeadProps): ReactElement {
  const { t } = useTranslation();
  const { played, playedTogether, wonTogether } = record;

  return (
    <>
      <SectionHeading title={t("players.headToHead.title")} />
      <ListGroup>
        {played > 0 ? (
          <WinCounts player={player} record={record} />
        ) : (
          <ListRow
            leading={<IconTile icon={Swords} tone="neutral" size={38} />}
            title={t("players.headToHead.against")}
            subtitle={t("players.notEnoughMatches")}
            subtitleLineCount={2}
          />
        )}
        <ListRow
          leading={
            <IconTile
              icon={Handshake}
              tone={playedTogether > 0 ? "primary" : "neutral"}
              size={38}
            />
          }
          title={t("players.headToHead.together")}
          subtitle={
            playedTogether > 0
              ? t("players.headToHead.togetherRecord", { won: wonTogether, played: playedTogether })
              : t("players.notEnoughMatches")
          }
          subtitleLineCount={2}
        />
      </ListGroup>
    </>
  );
}
