import type { LeagueDetail, SeasonView, StandingsRow } from "@remontada/api-client";
import { Confetti, PinnedRow, SkeletonGroup, YStack } from "@remontada/ui";
import type { ReactElement } from "react";

import { PaginatedList } from "../../../components/paginated-list";
import { SlidingCell } from "../../../components/sliding-cell";
import { useRowVisibility } from "../../../hooks/use-row-visibility";
import { useViewerId } from "../../../stores/session";
import { GuestClaimNotice } from "../../guests/guest-claim-notice";
import { FirstRankCard } from "./first-rank-card";
import { StandingsNotice } from "./standings-notice";
import { StandingsPodium } from "./standings-podium";
import { StandingsSkeleton } from "./standings-skeleton";
import { StandingsHeading, StandingsTableRow } from "./standings-table";
import { useFirstRankReached } from "./use-first-rank-reached";
import { useStandings } from "./use-standings";

interface StandingsListProps {
  league: LeagueDetail;
  season: SeasonView;
}

export function StandingsList({ league, season }: StandingsListProps): ReactElement {
  const query = useStandings(season.id);
  const firstPage = query.data?.pages[0];
  const viewerRow = firstPage?.viewerRow;
  const { isOffScreen, listProps } = useRowVisibility<StandingsRow>(useViewerId());
  const isFirstRankReached = useFirstRankReached(viewerRow?.rank);

  return (
    <YStack flex={1} position="relative">
      <PaginatedList
        {...listProps}
        query={query}
        keyExtractor={(row) => row.player.id}
        renderItem={(row) => <StandingsTableRow row={row} />}
        CellRendererComponent={SlidingCell}
        header={
          firstPage && (
            <>
              {isFirstRankReached && <FirstRankCard seasonName={season.name} />}
              <GuestClaimNotice league={league} />
              <StandingsNotice league={league} season={season} />
              <StandingsPodium rows={firstPage.items} isSeasonClosed={season.status === "closed"} />
              {firstPage.items.length > 0 && <StandingsHeading />}
            </>
          )
        }
        skeleton={
          <SkeletonGroup>
            <StandingsSkeleton />
          </SkeletonGroup>
        }
        empty={null}
      />
      {viewerRow && isOffScreen && (
        <PinnedRow>
          <StandingsTableRow row={viewerRow} />
        </PinnedRow>
      )}
      {isFirstRankReached && <Confetti />}
    </YStack>
  );
}
