import type { Category, RankingAudience, RankingRow } from "@remontada/api-client";
import {
  Banner,
  Button,
  ChipGroup,
  EmptyState,
  PinnedRow,
  SegmentedTabs,
  SkeletonGroup,
  SkeletonRows,
  YStack,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../api/pagination";
import { PaginatedList } from "../../components/paginated-list";
import { SlidingCell } from "../../components/sliding-cell";
import { TabScreen } from "../../components/tab-screen";
import { CATEGORIES } from "../../format/categories";
import { useRowVisibility } from "../../hooks/use-row-visibility";
import { useViewerId } from "../../stores/session";
import { RankingListRow } from "./ranking-list-row";
import { RatingHistoryCard } from "./rating-history-card";
import { useRankings, useRatingHistory } from "./use-rankings";

const AUDIENCES: RankingAudience[] = ["friends", "all"];

export function RankingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [audience, setAudience] = useState<RankingAudience>("all");
  const [category, setCategory] = useState<Category>();
  const query = useRankings(audience, category);
  const historyQuery = useRatingHistory(category);
  const { isOffScreen, resetVisibility, listProps } = useRowVisibility<RankingRow>(useViewerId());
  const firstPage = query.data?.pages[0];
  const viewerRow = firstPage?.items.length ? firstPage.viewerRow : undefined;
  const isViewerLoaded = getPageItems(query.data).some(
    (row) => row.player.id === viewerRow?.player.id,
  );

  function changeFilters(nextAudience: RankingAudience, nextCategory: Category | undefined): void {
    if (nextAudience === audience && nextCategory === category) return;
    resetVisibility();
    setAudience(nextAudience);
    setCategory(nextCategory);
  }

  const header = (
    <>
      <RatingHistoryCard query={historyQuery} category={category} />
      <SegmentedTabs
        label={t("rankings.audience.label")}
        options={AUDIENCES.map((value) => ({ value, label: t(`rankings.audience.${value}`) }))}
        value={audience}
        onChange={(value) => changeFilters(value, category)}
      />
      <ChipGroup<Category | "global">
        label={t("rankings.category")}
        options={[
          { value: "global", label: t("rankings.global") },
          ...CATEGORIES.map((value) => ({ value, label: t(`common.category.${value}`) })),
        ]}
        value={category ?? "global"}
        onChange={(value) => changeFilters(audience, value === "global" ? undefined : value)}
      />
      {audience === "friends" && firstPage?.items.length === 1 && (
        <Banner
          tone="primary"
          icon={Users}
          message={t("rankings.noFriends")}
          action={{ label: t("rankings.findFriends"), onPress: () => router.navigate("/friends") }}
        />
      )}
    </>
  );

  return (
    <TabScreen title={t("common.tabs.rankings")} updatedAt={query.dataUpdatedAt}>
      <YStack flex={1} position="relative">
        <PaginatedList
          {...listProps}
          query={query}
          keyExtractor={(row) => row.player.id}
          renderItem={(row) => <RankingListRow row={row} />}
          CellRendererComponent={SlidingCell}
          onRefresh={historyQuery.refetch}
          header={header}
          skeleton={
            <SkeletonGroup>
              <SkeletonRows hasRank />
            </SkeletonGroup>
          }
          empty={
            <EmptyState title={t("rankings.emptyTitle")} message={t("rankings.emptyMessage")}>
              <Button
                icon={Plus}
                label={t("matches.logMatch")}
                onPress={() => router.navigate("/matches/log")}
              />
            </EmptyState>
          }
          errorTitle={t("rankings.loadError")}
          errorVariant="card"
        />
        {viewerRow && (isOffScreen || !isViewerLoaded) && (
          <PinnedRow>
            <RankingListRow row={viewerRow} />
          </PinnedRow>
        )}
      </YStack>
    </TabScreen>
  );
}
