import { Card, DeltaPill, Pill, Text, XStack } from "@remontada/ui";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/use-is-online";
import type { QueuedEntry } from "../../stores/match-queue";
import { MatchScoreRows } from "../matches/match-score-rows";
import { StatusLine } from "../matches/status-line";

export function QueuedMatchCard({
  entry: { result, attemptCount },
}: {
  entry: QueuedEntry;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const onlineCaptionKey = attemptCount === 0 ? "matchQueue.sending" : "matchQueue.retrying";

  return (
    <Card paddingVertical={14} gap={8}>
      <StatusLine
        pill={<Pill tone="warning" icon={CloudUpload} label={t("matchQueue.queued")} />}
        caption={t(isOnline ? onlineCaptionKey : "matchQueue.waitingForConnection")}
      />
      <MatchScoreRows result={result} />
      <XStack gap={10} alignItems="center">
        <Text variant="caption" color="$muted" flex={1}>
          {t("matchQueue.estimatedChange")}
        </Text>
        <DeltaPill delta={result.estimatedDelta} />
      </XStack>
    </Card>
  );
}
