import type { Category, RatingHistory, RatingPoint } from "@remontada/api-client";
import {
  Ball,
  Button,
  Card,
  DeltaPill,
  formatSignedNumber,
  IconTile,
  Pill,
  Skeleton,
  SkeletonGroup,
  Text,
  XStack,
  YStack,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ApiQuery } from "../../api/query-types";
import { useCurrentTime } from "../../hooks/use-current-time";
import { useFormatters } from "../../hooks/use-formatters";
import { CHART_HEIGHT, RatingChart } from "./rating-chart";
import { getRatingTrend } from "./rating-series";

/** Every state has this height, so the filters below the card stay in place. */
const CARD_PROPS = { minHeight: CHART_HEIGHT + 84, paddingVertical: 14, gap: 6 };

function TrendPill({ points }: { points: RatingPoint[] }): ReactElement {
  const { t } = useTranslation();
  const { delta, unit, count } = getRatingTrend(points, useCurrentTime().getTime());
  const label = t(`rankings.history.trend.${unit}`, { delta: formatSignedNumber(delta), count });

  if (delta === 0) {
    return <Pill label={label} />;
  }
  return delta > 0 ? (
    <Pill label={label} tone="success" icon={TrendingUp} />
  ) : (
    <Pill label={label} tone="danger" icon={TrendingDown} />
  );
}

function HistoryContent({
  history,
  title,
}: {
  history: RatingHistory;
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDay } = useFormatters();
  const [selectedMatchId, setSelectedMatchId] = useState<string>();
  const { points } = history;
  const selectedPoint = points.find((point) => point.matchId === selectedMatchId);

  return (
    <Card {...CARD_PROPS}>
      <XStack gap={8} alignItems="center">
        <YStack flex={1}>
          <Text variant="caption" color="$muted" numberOfLines={1}>
            {selectedPoint ? formatDay(selectedPoint.playedAt) : title}
          </Text>
          <XStack columnGap={6} alignItems="center" flexWrap="wrap">
            <Text variant="title" fontFamily="$extrabold" isTabular>
              {selectedPoint?.rating ?? history.rating}
            </Text>
            {selectedPoint ? (
              <DeltaPill delta={selectedPoint.delta} />
            ) : (
              <XStack marginLeft="auto">
                {points.length > 0 && <TrendPill points={points} />}
              </XStack>
            )}
          </XStack>
        </YStack>
        {selectedPoint && (
          <Button
            size="small"
            variant="soft"
            label={t("rankings.history.viewMatch")}
            onPress={() => router.navigate(`/matches/${selectedPoint.matchId}`)}
          />
        )}
      </XStack>
      {points.length > 0 ? (
        <RatingChart
          points={points}
          selectedPoint={selectedPoint}
          onSelect={(point) => setSelectedMatchId(point?.matchId)}
        />
      ) : (
        <YStack
          flexGrow={1}
          padding={12}
          gap={10}
          alignItems="center"
          justifyContent="center"
          borderRadius="$field"
          backgroundColor="$background"
        >
          <Ball size={36} />
          <Text color="$muted" textAlign="center" maxWidth={240}>
            {t("rankings.history.empty")}
          </Text>
        </YStack>
      )}
    </Card>
  );
}

interface RatingHistoryCardProps {
  query: ApiQuery<RatingHistory>;
  category: Category | undefined;
}

export function RatingHistoryCard({ query, category }: RatingHistoryCardProps): ReactElement {
  const { t } = useTranslation();

  if (query.data) {
    const title = category
      ? t("rankings.history.categoryTitle", { category: t(`common.category.${category}`) })
      : t("rankings.history.title");
    return <HistoryContent key={category} history={query.data} title={title} />;
  }
  if (query.isError || query.isPaused) {
    return (
      <Card {...CARD_PROPS} gap={12} alignItems="center" justifyContent="center">
        <IconTile icon={ChartLine} tone="neutral" />
        <Text color="$muted" textAlign="center">
          {t(query.isPaused ? "rankings.history.offline" : "rankings.history.loadError")}
        </Text>
        {query.isError && (
          <Button
            size="small"
            variant="soft"
            label={t("common.retry")}
            onPress={() => void query.refetch()}
          />
        )}
      </Card>
    );
  }
  return (
    <SkeletonGroup>
      <Card {...CARD_PROPS} gap={12}>
        <Skeleton width={88} height={38} />
        <Skeleton flexGrow={1} />
      </Card>
    </SkeletonGroup>
  );
}
