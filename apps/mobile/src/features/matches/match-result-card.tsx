import type { MatchView } from "@remontada/api-client";
import { Button, Card, Text, YStack } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationButtons } from "./confirmation-buttons";
import { MatchResultRow } from "./match-result-row";

/** A result with the answer that it needs from the viewer, if any. */
export function MatchResultCard({ match }: { match: MatchView }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Card padding={0}>
      <MatchResultRow match={match} />
      {match.actions.includes("confirm") && (
        <YStack paddingHorizontal={16} paddingBottom={14} marginTop={-4}>
          <ConfirmationButtons match={match} size="small" />
        </YStack>
      )}
      {match.status === "disputed" && match.actions.includes("edit") && (
        <YStack paddingHorizontal={16} paddingBottom={14} marginTop={-4} gap={10}>
          {match.disputeReason !== null && (
            <Text variant="caption" color="$muted" numberOfLines={2}>
              {t("matches.notes.disputeReason", { reason: match.disputeReason })}
            </Text>
          )}
          <Button
            size="small"
            variant="soft"
            label={t("matches.actions.resubmit")}
            onPress={() =>
              router.navigate({ pathname: "/matches/log", params: { editMatchId: match.id } })
            }
          />
        </YStack>
      )}
    </Card>
  );
}
