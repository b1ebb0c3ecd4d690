import {
  Banner,
  ListGroup,
  Note,
  SkeletonGroup,
  SkeletonRows,
  XStack,
  YStack,
  Text,
} from "@remontada/ui";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../api/pagination";
import { NextPageLink } from "../../components/next-page-link";
import { QueryBoundary } from "../../components/query-boundary";
import { useFormatters } from "../../hooks/use-formatters";
import { MatchScoreRows } from "../matches/match-score-rows";
import { MatchStatusPill } from "../matches/match-status-pill";
import { useUnresolvedMatches } from "./use-unresolved-matches";

export function UnresolvedMatches({ seasonId }: { seasonId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useUnresolvedMatches(seasonId);
  const matches = getPageItems(query.data);

  return (
    <QueryBoundary
      query={query}
      errorVariant="card"
      errorTitle={t("seasons.end.unresolvedError")}
      skeleton={
        <SkeletonGroup>
          <SkeletonRows rowCount={1} />
        </SkeletonGroup>
      }
    >
      {() =>
        matches.length === 0 ? (
          <Note icon={CircleCheck} message={t("seasons.end.allResolved")} />
        ) : (
          <>
            <Banner
              icon={Clock}
              title={t("seasons.end.unresolvedTitle")}
              message={t("seasons.end.unresolvedMessage")}
            />
            <ListGroup>
              {matches.map((match) => (
                <YStack key={match.id} padding={14} gap={8}>
                  <XStack gap={8} alignItems="center" justifyContent="space-between">
                    <MatchStatusPill match={match} />
                    <Text variant="caption" color="$muted">
                      {match.playedAt && formatDay(match.playedAt)}
                    </Text>
                  </XStack>
                  <MatchScoreRows result={match} />
                </YStack>
              ))}
            </ListGroup>
            <NextPageLink query={query} label={t("seasons.end.moreUnresolved")} />
          </>
        )
      }
    </QueryBoundary>
  );
}
