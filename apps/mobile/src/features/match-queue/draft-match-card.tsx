import { Button, Card, Pill, Text, XStack } from "@remontada/ui";
import { useRouter } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { useFormatters } from "../../hooks/use-formatters";
import { type DraftEntry, removeQueueEntry } from "../../stores/match-queue";
import { useViewerId } from "../../stores/session";
import { MatchScoreRows } from "../matches/match-score-rows";
import { StatusLine } from "../matches/status-line";

/** A result that the server refused, with its reason. */
export function DraftMatchCard({
  entry: { result, refusal },
}: {
  entry: DraftEntry;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const viewerId = useViewerId();
  const { formatDateTime } = useFormatters();
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <Card paddingVertical={14} gap={10}>
      <StatusLine
        pill={<Pill tone="danger" icon={CircleAlert} label={t("matchQueue.notSaved")} />}
        caption={formatDateTime(result.playedAt)}
      />
      <MatchScoreRows result={result} />
      <Text variant="caption" color="$danger">
        {refusal.message}
      </Text>
      {refusal.duplicateMatchId !== null && (
        <Button
          size="small"
          variant="soft"
          label={t("logMatch.duplicate.open")}
          onPress={() => router.navigate(`/matches/${refusal.duplicateMatchId}`)}
        />
      )}
      <XStack gap={8}>
        <Button
          flex={1}
          size="small"
          variant="outline"
          label={t("matchQueue.discard")}
          onPress={() => setIsDiscarding(true)}
        />
        <Button
          flex={1}
          size="small"
          label={t("common.edit")}
          onPress={() =>
            router.navigate({ pathname: "/matches/log", params: { draftId: result.id } })
          }
        />
      </XStack>
      <ConfirmDialog
        isOpen={isDiscarding}
        isDestructive
        title={t("matchQueue.discardTitle")}
        message={t("matchQueue.discardMessage")}
        confirmLabel={t("matchQueue.discardConfirm")}
        onConfirm={() => void removeQueueEntry(viewerId, result.id)}
        onCancel={() => setIsDiscarding(false)}
      />
    </Card>
  );
}
