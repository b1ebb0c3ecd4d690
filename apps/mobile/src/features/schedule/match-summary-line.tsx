import { DateTile, SpokenSummary, Text, XStack, YStack } from "@remontada/ui";
import type { ReactElement, ReactNode } from "react";

import { useFormatters } from "../../hooks/use-formatters";

interface MatchSummaryLineProps {
  scheduledAt: string;
  title: string;
  caption: string;
  trailing?: ReactNode;
}

/** The first line of a scheduled match's card: its date tile and two lines of text. */
export function MatchSummaryLine({
  scheduledAt,
  title,
  caption,
  trailing,
}: MatchSummaryLineProps): ReactElement {
  const { formatDate, formatWeekday } = useFormatters();

  return (
    <XStack gap={12} alignItems="center">
      <SpokenSummary label={formatDate(scheduledAt)}>
        <DateTile weekday={formatWeekday(scheduledAt)} day={new Date(scheduledAt).getDate()} />
      </SpokenSummary>
      <YStack flex={1} gap={1}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="$muted" numberOfLines={3}>
          {caption}
        </Text>
      </YStack>
      {trailing}
    </XStack>
  );
}
