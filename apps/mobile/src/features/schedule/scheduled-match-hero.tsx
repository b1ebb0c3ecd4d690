import type { PlayerSummary } from "@remontada/api-client";
import { AvatarStack, HeroCard, Pill, Text, XStack, YStack } from "@remontada/ui";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatTeamName } from "../../format/names";
import { useFormatters } from "../../hooks/use-formatters";
import { getSlotPlayers, type ScheduledMatch } from "./scheduled-match";

function TeamColumn({ slots }: { slots: (PlayerSummary | null)[] }): ReactElement {
  const { t } = useTranslation();
  const players = slots.filter((player) => player !== null);

  return (
    <YStack flex={1} gap={8} alignItems="center">
      <AvatarStack
        people={players}
        size={44}
        background="hero"
        openSlotCount={slots.length - players.length}
      />
      <Text
        variant="label"
        color={players.length > 0 ? "$onHero" : "$onHeroMuted"}
        textAlign="center"
        numberOfLines={2}
      >
        {players.length > 0
          ? formatTeamName(players)
          : t("schedule.attendance.open", { count: slots.length })}
      </Text>
    </YStack>
  );
}

interface ScheduledMatchHeroProps {
  match: ScheduledMatch;
  isUpcoming: boolean;
}

export function ScheduledMatchHero({ match, isUpcoming }: ScheduledMatchHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatRelativeTime, formatTime } = useFormatters();
  const slots = getSlotPlayers(match);
  const status = isUpcoming
    ? t("schedule.detail.starts", { time: formatRelativeTime(match.scheduledAt) })
    : t("schedule.sections.awaitingResult");

  return (
    <HeroCard courtLines="centered" paddingHorizontal={12} gap={14} alignItems="center">
      <Pill tone="accent" icon={Clock} label={status} />
      <YStack alignItems="center">
        <Text variant="display" color="$onHero">
          {formatTime(match.scheduledAt)}
        </Text>
        <Text variant="bodyStrong" color="$onHero" textTransform="uppercase" letterSpacing={0.8}>
          {formatDay(match.scheduledAt)}
        </Text>
      </YStack>
      <XStack alignSelf="stretch" gap={8}>
        <TeamColumn slots={slots.slice(0, 2)} />
        <Text variant="caption" color="$onHeroMuted" marginTop={14}>
          {t("schedule.detail.versus")}
        </Text>
        <TeamColumn slots={slots.slice(2)} />
      </XStack>
      <Text variant="caption" color="$onHeroMuted" textAlign="center">
        {[match.league?.name ?? t("common.friendly"), match.club?.name].filter(Boolean).join(" · ")}
      </Text>
    </HeroCard>
  );
}
