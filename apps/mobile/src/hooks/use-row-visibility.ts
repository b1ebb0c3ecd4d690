import { useScreenScrollProps } from "@remontada/ui";
import { useCallback, useState } from "react";
import type { FlatListProps, ViewToken } from "react-native";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };
/** Lets the last row scroll clear of a `PinnedRow`. */
const PINNED_ROW_CLEARANCE = 76;

interface RowVisibility<Item> {
  /** False until the list has measured its rows. */
  isOffScreen: boolean;
  /** Call when the list gets other rows: a short list may not report its visible rows again. */
  resetVisibility: () => void;
  /** Spread on the list. */
  listProps: Pick<
    FlatListProps<Item>,
    "onViewableItemsChanged" | "viewabilityConfig" | "contentContainerStyle"
  >;
}

/** Tracks whether the list row with `rowKey` is out of view, also when its page is not loaded. */
export function useRowVisibility<Item>(rowKey: string): RowVisibility<Item> {
  const { contentContainerStyle } = useScreenScrollProps();
  const [isOffScreen, setIsOffScreen] = useState(false);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Item>[] }) =>
      setIsOffScreen(!viewableItems.some(({ key }) => key === rowKey)),
    [rowKey],
  );

  return {
    isOffScreen,
    resetVisibility: () => setIsOffScreen(false),
    listProps: {
      onViewableItemsChanged,
      viewabilityConfig: VIEWABILITY_CONFIG,
      contentContainerStyle: [contentContainerStyle, { paddingBottom: PINNED_ROW_CLEARANCE }],
    },
  };
}
