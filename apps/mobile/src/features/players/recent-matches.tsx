import type { MatchView } from "@remontada/api-client";
import {
  Button,
  EmptyState,
  ListGroup,
  SectionHeading,
  SkeletonGroup,
  SkeletonRows,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../api/pagination";
import type { PaginatedQuery } from "../../api/query-types";
import { QueryBoundary } from "../../components/query-boundary";
import { useViewerId } from "../../stores/session";
import { MatchResultRow } from "../matches/match-result-row";

const RECENT_MATCH_COUNT = 3;

interface RecentMatchesProps {
  query: PaginatedQuery<MatchView>;
  playerId: string;
  seasonId: string | undefined;
}

export function RecentMatches({ query, playerId, seasonId }: RecentMatchesProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isViewer = playerId === useViewerId();
  const matches = getPageItems(query.data);
  const seeAll = {
    label: t("players.seeAll"),
    onPress: () =>
      router.navigate({ pathname: "/players/[playerId]/matches", params: { playerId, seasonId } }),
  };

  return (
    <>
      <SectionHeading
        title={t("players.recentMatches")}
        action={matches.length > RECENT_MATCH_COUNT ? seeAll : undefined}
      />
      <QueryBoundary
        query={query}
        errorTitle={t("matches.results.loadError")}
        errorVariant="card"
        skeleton={
          <SkeletonGroup>
            <SkeletonRows rowCount={2} />
          </SkeletonGroup>
        }
      >
        {() =>
          matches.length > 0 ? (
            <ListGroup>
              {matches.slice(0, RECENT_MATCH_COUNT).map((match) => (
                <MatchResultRow key={match.id} match={match} />
              ))}
            </ListGroup>
          ) : (
            <EmptyState
              title={t("players.notEnoughMatches")}
              message={t(isViewer ? "players.noMatchesOwn" : "players.noMatchesOther")}
            >
              {isViewer && (
                <Button
                  icon={Plus}
                  label={t("matches.logMatch")}
                  onPress={() => router.navigate("/matches/log")}
                />
              )}
            </EmptyState>
          )
        }
      </QueryBoundary>
    </>
  );
}
