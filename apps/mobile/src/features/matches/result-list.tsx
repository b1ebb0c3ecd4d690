import type { MatchView } from "@remontada/api-client";
import { Button, Card, EmptyState, Skeleton, SkeletonGroup, XStack } from "@remontada/ui";
import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PaginatedQuery } from "../../api/query-types";
import { PaginatedList } from "../../components/paginated-list";
import { QueuedMatchList } from "../match-queue/queued-match-list";
import { useQueueEntries } from "../match-queue/use-queue-entries";
import { MatchResultCard } from "./match-result-card";
import {
  type ResultSource,
  useOwnResults,
  usePlayerResults,
  useSeasonResults,
} from "./use-results";

interface ListContentProps {
  header?: ReactNode;
  /** Replaces the default empty state. */
  empty?: ReactNode;
}

const SKELETON = (
  <SkeletonGroup>
    {[0, 1, 2, 3].map((cardIndex) => (
      <Card key={cardIndex} paddingVertical={14} gap={10}>
        <Skeleton width="45%" />
        {[0, 1].map((teamIndex) => (
          <XStack key={teamIndex} gap={10} alignItems="center">
            <Skeleton width={54} height={30} borderRadius="$pill" />
            <Skeleton flex={1} marginRight={40} />
            <Skeleton width={56} height={18} />
          </XStack>
        ))}
      </Card>
    ))}
  </SkeletonGroup>
);

function ResultCards({
  query,
  header,
  empty,
}: ListContentProps & { query: PaginatedQuery<MatchView> }): ReactElement {
  const { t } = useTranslation();

  return (
    <PaginatedList
      variant="cards"
      query={query}
      header={header}
      skeleton={SKELETON}
      errorTitle={t("matches.results.loadError")}
      empty={
        empty === undefined ? (
          <EmptyState
            title={t("matches.results.emptyTitle")}
            message={t("matches.results.emptyOtherMessage")}
          />
        ) : (
          empty
        )
      }
      keyExtractor={(match) => match.id}
      renderItem={(match) => <MatchResultCard match={match} />}
    />
  );
}

function OwnResults({ header, empty }: ListContentProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useOwnResults();
  const hasQueueEntries = Boolean(useQueueEntries()?.length);
  const emptyState = empty ?? (
    <EmptyState title={t("matches.results.emptyTitle")} message={t("matches.results.emptyMessage")}>
      <Button
        icon={Plus}
        label={t("matches.logMatch")}
        onPress={() => router.navigate("/matches/log")}
      />
    </EmptyState>
  );
  const headerWithQueue = (
    <>
      {header}
      <QueuedMatchList />
    </>
  );

  return (
    <ResultCards
      query={query}
      header={hasQueueEntries ? headerWithQueue : header}
      empty={hasQueueEntries ? null : emptyState}
    />
  );
}

function SeasonResults({
  seasonId,
  ...contentProps
}: ListContentProps & { seasonId: string }): ReactElement {
  return <ResultCards query={useSeasonResults(seasonId)} {...contentProps} />;
}

function PlayerResults({
  playerId,
  seasonId,
  ...contentProps
}: ListContentProps & { playerId: string; seasonId?: string }): ReactElement {
  return <ResultCards query={usePlayerResults(playerId, seasonId)} {...contentProps} />;
}

/** A screen's scrolling list of results. The viewer's own list starts with their queued results and drafts. */
export function ResultList({
  source,
  ...contentProps
}: ListContentProps & { source: ResultSource }): ReactElement {
  switch (source.kind) {
    case "own":
      return <OwnResults {...contentProps} />;
    case "season":
      return <SeasonResults seasonId={source.seasonId} {...contentProps} />;
    case "player":
      return (
        <PlayerResults playerId={source.playerId} seasonId={source.seasonId} {...contentProps} />
      );
  }
}
