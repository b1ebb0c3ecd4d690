import type { MatchDetail, MatchView } from "@remontada/api-client";
import {
  Button,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  Text,
  YStack,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import type { TFunction } from "i18next";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getShortName } from "../../format/names";
import { useViewerId } from "../../stores/session";
import { DeleteMatchButton } from "./delete-match-button";
import { DisputeButton } from "./dispute-button";
import { MatchHero } from "./match-hero";
import { MatchNotices } from "./match-notices";
import { findPlayerSide } from "./match-teams";
import { RatingChangesTable } from "./rating-changes-table";
import { RatingExplanation } from "./rating-explanation";

function formatCredits(
  t: TFunction,
  { loggedBy, confirmedBy, isAutoConfirmed }: MatchView,
): string {
  const credits = [
    loggedBy && t("matches.credits.loggedBy", { name: getShortName(loggedBy) }),
    confirmedBy && t("matches.credits.confirmedBy", { name: getShortName(confirmedBy) }),
    isAutoConfirmed && t("matches.credits.autoConfirmed"),
  ];
  return credits.filter(Boolean).join(" · ");
}

interface MatchResultDetailProps {
  match: MatchDetail;
  /** Shown directly below the score. */
  highlight: ReactNode;
  isFetching: boolean;
}

/** The scrolling content for a pending, disputed or confirmed match. */
export function MatchResultDetail({
  match,
  highlight,
  isFetching,
}: MatchResultDetailProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isViewerPlaying = findPlayerSide(match, useViewerId()) !== null;
  const isConfirmed = match.status === "confirmed";
  const [mainRating] = match.ratingScopes;

  return (
    <>
      <MatchHero match={match} />
      {highlight}
      <MatchNotices match={match} />
      {mainRating === undefined && isFetching && match.status !== "disputed" && (
        <SkeletonGroup>
          <Skeleton width={140} height={18} marginTop={8} />
          <SkeletonRows rowCount={4} />
        </SkeletonGroup>
      )}
      {mainRating !== undefined && match.status !== "disputed" && (
        <>
          <SectionHeading
            title={t(isConfirmed ? "matches.changes.title" : "matches.changes.projectedTitle")}
          />
          <RatingChangesTable match={match} />
          <RatingExplanation match={match} rating={mainRating} />
        </>
      )}
      <Text variant="caption" color="$muted" textAlign="center">
        {formatCredits(t, match)}
      </Text>
      <YStack gap={8}>
        {isConfirmed && isViewerPlaying && (
          <Button
            variant="soft"
            size="small"
            icon={Repeat}
            label={t("schedule.actions.repeat")}
            onPress={() =>
              router.navigate({
                pathname: "/matches/schedule",
                params: { repeatMatchId: match.id },
              })
            }
          />
        )}
        {isConfirmed && match.actions.includes("dispute") && (
          <DisputeButton match={match} size="small" />
        )}
        {match.actions.includes("delete") && <DeleteMatchButton match={match} />}
      </YStack>
    </>
  );
}
