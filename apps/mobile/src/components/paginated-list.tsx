import {
  Banner,
  ListGroupItem,
  SkeletonGroup,
  SkeletonRows,
  spacing,
  useColors,
  useScreenScrollProps,
  YStack,
} from "@remontada/ui";
import { type ReactElement, type ReactNode, type Ref, useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  ActivityIndicator,
  FlatList,
  type FlatListProps,
  type ListRenderItemInfo,
} from "react-native";

import { isNotFoundError } from "../api/api-error";
import { getPageItems } from "../api/pagination";
import type { PaginatedQuery } from "../api/query-types";
import { useRefresh } from "../hooks/use-refresh";
import { QueryBoundary, type QueryStateProps } from "./query-boundary";

interface PaginatedListProps<Item>
  extends
    Partial<QueryStateProps>,
    Omit<FlatListProps<Item>, "data" | "renderItem" | "keyExtractor" | "onRefresh"> {
  query: PaginatedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  keyExtractor: (item: Item) => string;
  /** Scrolls with the list, and stays visible in every state. */
  header?: ReactNode;
  empty: ReactNode;
  /** "grouped" draws the rows as one card; "cards" leaves a gap between them. */
  variant?: "grouped" | "cards";
  /** Refetches the header's queries on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlatList<Item>>;
}

function PageFooter({ query }: { query: PaginatedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.muted}
        style={{ padding: spacing.screen }}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <YStack paddingTop="$card">
        <Banner
          message={t("common.errors.loadMore")}
          action={{ label: t("common.retry"), onPress: () => void query.fetchNextPage() }}
        />
      </YStack>
    );
  }
  return null;
}

/** A virtualised list with every query state, pull to refresh and loading of the next page. */
export function PaginatedList<Item>({
  query,
  renderItem,
  header,
  empty,
  variant = "grouped",
  onRefresh,
  skeleton = (
    <SkeletonGroup>
      <SkeletonRows />
    </SkeletonGroup>
  ),
  errorTitle,
  notFoundTitle,
  errorVariant,
  ...listProps
}: PaginatedListProps<Item>): ReactElement {
  const { isRefreshing, refresh } = useRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const scrollProps = useScreenScrollProps({ onRefresh: refresh, isRefreshing });
  const { data, error } = query;
  const items = useMemo(() => (isNotFoundError(error) ? [] : getPageItems(data)), [data, error]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return variant === "grouped" ? (
      <ListGroupItem index={index} count={items.length}>
        {renderItem(item, index)}
      </ListGroupItem>
    ) : (
      <YStack paddingTop={index === 0 ? 0 : "$card"}>{renderItem(item, index)}</YStack>
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={items}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      initialNumToRender={14}
      windowSize={7}
      // Android detaches a row that the keyboard pushes out of view, which closes the row's sheet.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        header ? (
          <YStack gap="$card" paddingBottom="$card">
            {header}
          </YStack>
        ) : null
      }
      ListEmptyComponent={
        <YStack flexGrow={1}>
          <QueryBoundary
            query={query}
            skeleton={skeleton}
            errorTitle={errorTitle}
            notFoundTitle={notFoundTitle}
            errorVariant={errorVariant}
          >
            {() => empty}
          </QueryBoundary>
        </YStack>
      }
      ListFooterComponent={<PageFooter query={query} />}
      {...listProps}
    />
  );
}
