import type { MatchDetail } from "@remontada/api-client";
import { Button, Confetti, EmptyState, Skeleton, SkeletonGroup, SkeletonRows } from "@remontada/ui";
import { useLocalSearchParams, useRouter } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { isNotFoundError } from "../../api/api-error";
import { QueryBoundary } from "../../components/query-boundary";
import { ScrollContent } from "../../components/scroll-content";
import { StackScreen } from "../../components/stack-screen";
import { useViewerId } from "../../stores/session";
import { ScheduledMatchDetail } from "../schedule/scheduled-match-detail";
import { ShareResultButton } from "../sharing/share-result-button";
import { ConfirmationButtons } from "./confirmation-buttons";
import { MatchResultDetail } from "./match-result-detail";
import { findGlobalRating, findRatingChange } from "./match-teams";
import { RatingMoveCard } from "./rating-move-card";
import { useMatch } from "./use-match";

const SKELETON = (
  <ScrollContent>
    <SkeletonGroup>
      <Skeleton height={216} borderRadius="$panel" />
      <Skeleton width={140} height={18} marginTop={8} />
      <SkeletonRows rowCount={4} />
      <Skeleton height={88} borderRadius="$card" />
    </SkeletonGroup>
  </ScrollContent>
);

interface MatchContentProps {
  match: MatchDetail;
  isFetching: boolean;
  onRefresh: () => Promise<unknown>;
}

function MatchContent({ match, isFetching, onRefresh }: MatchContentProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const viewerId = useViewerId();
  const [initialStatus] = useState(match.status);
  const isJustConfirmed = match.status === "confirmed" && initialStatus !== "confirmed";
  const globalRating = findGlobalRating(match);
  const change =
    isJustConfirmed && globalRating ? findRatingChange(globalRating, viewerId) : undefined;

  if (match.status === "cancelled") {
    return (
      <EmptyState
        variant="screen"
        icon={CalendarX}
        title={t("matches.deleted.title")}
        message={t("matches.deleted.message")}
      >
        <Button
          variant="soft"
          label={t("matches.deleted.action")}
          onPress={() => router.dismissTo("/matches")}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {match.status === "scheduled" ? (
          <ScheduledMatchDetail match={match} />
        ) : (
          <MatchResultDetail
            match={match}
            isFetching={isFetching}
            highlight={
              globalRating &&
              change && <RatingMoveCard match={match} rating={globalRating} change={change} />
            }
          />
        )}
      </ScrollContent>
      {change !== undefined && change.delta > 0 && <Confetti />}
    </>
  );
}

export function MatchScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const query = useMatch(matchId);

  function renderFooter(match: MatchDetail): ReactElement | null {
    if (match.actions.includes("confirm"))
      return <ConfirmationButtons match={match} size="large" />;
    if (!match.actions.includes("edit")) return null;
    const isDisputed = match.status === "disputed";
    return (
      <Button
        variant={isDisputed ? "primary" : "soft"}
        label={t(isDisputed ? "matches.actions.resubmit" : "matches.actions.edit")}
        onPress={() =>
          router.navigate({ pathname: "/matches/log", params: { editMatchId: matchId } })
        }
      />
    );
  }

  return (
    <StackScreen
      title={t("matches.title")}
      updatedAt={query.dataUpdatedAt || undefined}
      trailing={
        query.data && !isNotFoundError(query.error) && <ShareResultButton match={query.data} />
      }
      footer={query.data && !isNotFoundError(query.error) && renderFooter(query.data)}
    >
      <QueryBoundary
        query={query}
        skeleton={SKELETON}
        errorTitle={t("matches.loadError")}
        notFoundTitle={t("matches.notFound")}
      >
        {(match) => (
          <MatchContent
            key={match.id}
            match={match}
            isFetching={query.isFetching}
            onRefresh={query.refetch}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
