import type { MatchView } from "@remontada/api-client";
import {
  DeltaPill,
  formatSignedNumber,
  SpokenSummary,
  Text,
  Touchable,
  useIsNarrow,
  XStack,
  YStack,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/use-formatters";
import { MatchScoreRows } from "./match-score-rows";
import { MatchStatusPill } from "./match-status-pill";
import { StatusLine } from "./status-line";
import { useMatchCaptions } from "./use-match-captions";

/** A result that opens its match. It has no frame: place it in a `ListGroup` or a `Card`. */
export function MatchResultRow({ match }: { match: MatchView }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDay } = useFormatters();
  const { contextName, deadline, waitingFor } = useMatchCaptions(match);
  // Beside a status pill, a narrow row needs two lines, and breaks between the day and the league.
  const separator = useIsNarrow() && match.status !== "confirmed" ? "\n" : " · ";
  const description = [match.playedAt && formatDay(match.playedAt), contextName]
    .filter(Boolean)
    .join(separator);

  return (
    <Touchable onPress={() => router.navigate(`/matches/${match.id}`)}>
      <YStack paddingHorizontal={16} paddingVertical={14} gap={8}>
        {match.status === "confirmed" ? (
          <XStack gap={10} alignItems="center">
            <Text variant="caption" color="$muted" flex={1} numberOfLines={1}>
              {description}
            </Text>
            {match.viewerDelta !== null && (
              <SpokenSummary
                label={t("matches.ratingChange", { delta: formatSignedNumber(match.viewerDelta) })}
              >
                <DeltaPill delta={match.viewerDelta} />
              </SpokenSummary>
            )}
          </XStack>
        ) : (
          <StatusLine pill={<MatchStatusPill match={match} />} caption={deadline ?? description} />
        )}
        <MatchScoreRows result={match} />
        {waitingFor !== null && (
          <Text variant="caption" color="$muted">
            {waitingFor}
          </Text>
        )}
      </YStack>
    </Touchable>
  );
}
