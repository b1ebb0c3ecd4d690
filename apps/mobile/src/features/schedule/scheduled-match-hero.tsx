import type { PlayerSummary } from "@remontada/api-client";
import { AvatarStack, HeroCard, Pill, Text, XStack, YStack } from "@remontada/ui";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatTeamName } from "../../format/names";
import { useFormatters } from "../../hooks/use-formatters";
import { getSlotPlayers, hasStarted, type ScheduledMatch } from "./scheduled-match";

/** `formatRelativeTime` says "just now" within a minute, and `now` lags by up to 30 seconds. */
const MIN_COUNTDOWN_MS = 2 * 60_000;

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
  now: Date;
}

function StatusPill({ match, now }: ScheduledMatchHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const remainingMs = new Date(match.scheduledAt).getTime() - now.getTime();
  const countdown =
    remainingMs < MIN_COUNTDOWN_MS
      ? t("schedule.detail.aboutToStart")
      : t("schedule.detail.starts", { time: formatRelativeTime(match.scheduledAt) });

  return (
    <Pill
      tone="accent"
      icon={Clock}
      label={hasStarted(match, now) ? t("schedule.sections.awaitingResult") : countdown}
    />
  );
}

export function ScheduledMatchHero({ match, now }: ScheduledMatchHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const slots = getSlotPlayers(match);

  return (
    <HeroCard courtLines="centered" paddingHorizontal={12} gap={14} alignItems="center">
      <StatusPill match={match} now={now} />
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
