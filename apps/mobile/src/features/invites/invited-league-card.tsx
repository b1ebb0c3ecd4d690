import type { LeagueDetail } from "@remontada/api-client";
import { Avatar, Heading, HeroCard, StatCells, Text, XStack, YStack } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function InvitedLeagueCard({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();

  return (
    <HeroCard gap={16}>
      <YStack gap={2}>
        <Text variant="caption" color="$onHeroMuted">
          {t("invites.join.invitedTo")}
        </Text>
        <Heading variant="title" color="$onHero">
          {league.name}
        </Heading>
        <Text color="$onHeroMuted">
          {[league.activeSeason.name, league.club?.name].filter(Boolean).join(" · ")}
        </Text>
      </YStack>
      <StatCells
        isOnHero
        align="flex-start"
        stats={[
          { label: t("invites.join.players"), value: league.memberCount, color: "accent" },
          { label: t("invites.join.category"), value: t(`common.category.${league.category}`) },
          {
            label: t("invites.join.visibility"),
            value: t(`leagues.visibility.${league.visibility}`),
          },
        ]}
      />
      <XStack gap={8} alignItems="center">
        <Avatar person={league.admin} size={28} />
        <Text variant="label" color="$onHero" flex={1}>
          {t("invites.join.runBy", { name: league.admin.displayName })}
        </Text>
      </XStack>
    </HeroCard>
  );
}
