import type { Home } from "@remontada/api-client";
import {
  Button,
  CountingNumber,
  DeltaPill,
  durations,
  formatSignedNumber,
  HeroCard,
  Icon,
  Sparkline,
  SpokenSummary,
  Text,
  useEntranceProgress,
  XStack,
  YStack,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { DataAge } from "../../components/offline-label";
import { useFormatters } from "../../hooks/use-formatters";
import { useIsOnline } from "../../hooks/use-is-online";

const MIN_SPARKLINE_WIDTH = 48;
const MAX_SPARKLINE_WIDTH = 116;

/** Scales its children in with an overshoot when it mounts. */
function ScaleIn({ children }: { children: ReactNode }): ReactElement {
  const progress = useEntranceProgress(durations.emphasis);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.8, 1], [0, 1.3, 1]) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** Fills the width that the rating leaves, which enlarged text can reduce to nothing. */
function RatingTrend({ ratings }: { ratings: number[] }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={{ flex: 1, alignItems: "flex-end" }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width >= MIN_SPARKLINE_WIDTH && (
        <Sparkline
          key={ratings.at(-1)}
          values={ratings}
          width={Math.min(width, MAX_SPARKLINE_WIDTH)}
        />
      )}
    </View>
  );
}

interface RatingHeroProps {
  home: Home;
  /** Ranks gained by the rating change on screen. */
  rankGain: number;
  /** The query's `dataUpdatedAt`, shown while offline. */
  updatedAt: number;
}

export function RatingHero({ home, rankGain, updatedAt }: RatingHeroProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { formatInteger } = useFormatters();
  const { globalRating, lastDelta, rank, rankedPlayerCount } = home;
  const summary = [
    `${t("home.globalRating")} ${globalRating}`,
    lastDelta !== null && t("home.lastChange", { delta: formatSignedNumber(lastDelta) }),
  ];
  const rankCaption =
    rank === null
      ? t("home.unranked")
      : t("home.rank", {
          rank: formatInteger(rank),
          total: formatInteger(rankedPlayerCount),
          count: rankedPlayerCount,
        });

  return (
    <HeroCard gap={14}>
      <YStack>
        <SpokenSummary label={summary.filter(Boolean).join(", ")}>
          <Text variant="caption" color="$onHeroMuted">
            {t("home.globalRating")}
          </Text>
          <XStack gap={10} alignItems="center">
            <CountingNumber
              variant="display"
              color="$onHero"
              maxFontSizeMultiplier={1.3}
              isTabular
              value={globalRating}
            />
            {lastDelta !== null && (
              <ScaleIn key={globalRating}>
                <DeltaPill delta={lastDelta} isOnHero />
              </ScaleIn>
            )}
            <RatingTrend ratings={home.ratingTrend} />
          </XStack>
        </SpokenSummary>
        <XStack columnGap={8} alignItems="center" flexWrap="wrap">
          {isOnline ? (
            <Text variant="caption" color="$onHeroMuted" flexShrink={1}>
              {rankCaption}
            </Text>
          ) : (
            <DataAge updatedAt={updatedAt} color="$onHeroMuted" />
          )}
          {rankGain > 0 && (
            <ScaleIn key={rank}>
              <XStack gap={2} alignItems="center">
                <Icon icon={ChevronsUp} size={15} color="accent" />
                <Text variant="captionStrong" color="$accent">
                  {t("home.rankClimb", { count: rankGain })}
                </Text>
              </XStack>
            </ScaleIn>
          )}
        </XStack>
      </YStack>
      <Button
        variant="accent"
        icon={Plus}
        label={t("matches.logMatch")}
        onPress={() => router.navigate("/matches/log")}
      />
    </HeroCard>
  );
}
