import { SkeletonGroup, SkeletonRows } from "@remontada/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../components/stack-screen";
import { LeagueBoundary } from "../leagues/league-boundary";
import { isViewerAdmin } from "../leagues/league-roles";
import { useLeague } from "../leagues/use-league";
import { AddGuestButton } from "./add-guest-button";
import { GuestList } from "./guest-list";

export function GuestsScreen(): ReactElement {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  const { t } = useTranslation();
  const query = useLeague(leagueId);

  return (
    <LeagueBoundary
      query={query}
      title={t("guests.title")}
      skeleton={
        <SkeletonGroup>
          <SkeletonRows />
        </SkeletonGroup>
      }
    >
      {(league) => (
        <StackScreen
          title={t("guests.title")}
          updatedAt={query.dataUpdatedAt}
          footer={isViewerAdmin(league) && <AddGuestButton leagueId={leagueId} />}
        >
          <GuestList league={league} />
        </StackScreen>
      )}
    </LeagueBoundary>
  );
}
