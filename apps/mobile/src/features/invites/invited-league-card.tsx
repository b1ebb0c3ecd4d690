import type { LeagueDetail } from "@remontada/api-client";
import { Avatar, Text, XStack } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LeagueOverviewCard } from "../leagues/league-overview-card";

export function InvitedLeagueCard({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();

  return (
    <LeagueOverviewCard league={league} overline={t("invites.join.invitedTo")}>
      <XStack gap={8} alignItems="center">
        <Avatar person={league.admin} size={28} />
        <Text variant="label" color="$onHero" flex={1}>
          {t("invites.join.runBy", { name: league.admin.displayName })}
        </Text>
      </XStack>
    </LeagueOverviewCard>
  );
}
