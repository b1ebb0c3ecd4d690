import type { PlayerProfile } from "@remontada/api-client";
import { ListGroup, SkeletonGroup } from "@remontada/ui";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ApiQuery } from "../../api/query-types";
import { QueryBoundary } from "../../components/query-boundary";
import { ScrollContent } from "../../components/scroll-content";
import { useViewerId } from "../../stores/session";
import { usePlayerResults } from "../matches/use-results";
import { BlockRow } from "../moderation/block-row";
import { ReportRow } from "../moderation/report-controls";
import { FriendshipPanel } from "./friendship-panel";
import { HeadToHeadSection } from "./head-to-head-section";
import { PlayedSeasonPicker } from "./played-season-picker";
import { ProfileHero } from "./profile-hero";
import { ProfileSkeleton, StatisticsSkeleton } from "./profile-skeleton";
import { RecentMatches } from "./recent-matches";
import { SharedRecords } from "./shared-records";
import { TotalsCard } from "./totals-card";
import { usePlayerStatistics } from "./use-player";

interface ProfileContentProps {
  playerId: string;
  query: ApiQuery<PlayerProfile>;
}

/** The scrolling body of the Profile tab and of another player's screen. */
export function ProfileContent({ playerId, query }: ProfileContentProps): ReactElement {
  const { t } = useTranslation();
  const isViewer = playerId === useViewerId();
  const [selection, setSelection] = useState<{ seasonId: string | undefined }>();
  // All time leaves out imported matches, which may be all that a guest has. Seasons are newest first.
  const defaultSeasonId = query.data?.kind === "guest" ? query.data.seasons[0]?.id : undefined;
  const selectedSeasonId = selection ? selection.seasonId : defaultSeasonId;
  // Falls back to all time when the season stops being visible, as after leaving its league.
  const seasonId = query.data?.seasons.find(({ id }) => id === selectedSeasonId)?.id;
  const statisticsQuery = usePlayerStatistics(playerId, seasonId);
  const matchesQuery = usePlayerResults(playerId, seasonId);

  return (
    <ScrollContent
      onRefresh={() =>
        Promise.all([query.refetch(), statisticsQuery.refetch(), matchesQuery.refetch()])
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<ProfileSkeleton />}
        errorTitle={t("players.loadError")}
        notFoundTitle={t("players.notFound")}
      >
        {(player) => (
          <>
            <ProfileHero player={player} />
            {!isViewer && player.kind === "account" && <FriendshipPanel player={player} />}
            {player.seasons.length > 0 && (
              <PlayedSeasonPicker
                seasons={player.seasons}
                seasonId={seasonId}
                onSelect={(id) => setSelection({ seasonId: id })}
              />
            )}
            <QueryBoundary
              query={statisticsQuery}
              errorTitle={t("players.statisticsError")}
              errorVariant="card"
              skeleton={
                <SkeletonGroup>
                  <StatisticsSkeleton />
                </SkeletonGroup>
              }
            >
              {(statistics) => (
                <>
                  <TotalsCard totals={statistics.totals} />
                  <SharedRecords statistics={statistics} />
                  {statistics.headToHead && (
                    <HeadToHeadSection player={player} record={statistics.headToHead} />
                  )}
                </>
              )}
            </QueryBoundary>
            <RecentMatches query={matchesQuery} playerId={playerId} seasonId={seasonId} />
            {!isViewer && player.kind !== "former" && (
              <ListGroup>
                {player.kind === "account" && <BlockRow player={player} />}
                <ReportRow subject={{ type: "player", id: player.id, name: player.displayName }} />
              </ListGroup>
            )}
          </>
        )}
      </QueryBoundary>
    </ScrollContent>
  );
}
