import type { ReactElement } from "react";
import { RefreshControl, ScrollView, type ScrollViewProps, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme/metrics";
import { useColors } from "../theme/use-colors";

interface ScreenScrollOptions {
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

interface ScreenScrollViewProps extends Pick<
  ScrollViewProps,
  "refreshControl" | "keyboardShouldPersistTaps" | "tabIndex"
> {
  contentContainerStyle: ViewStyle;
}

/** Margins, keyboard behaviour and pull to refresh, to spread on a screen's `FlatList` or `SectionList`. */
export function useScreenScrollProps({
  onRefresh,
  isRefreshing = false,
}: ScreenScrollOptions = {}): ScreenScrollViewProps {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.screen,
      paddingTop: 4,
      paddingBottom: spacing.screen + insets.bottom,
    },
    keyboardShouldPersistTaps: "handled",
    // Lets a hardware keyboard scroll content that has no control of its own.
    tabIndex: 0,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.muted}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

interface ScreenScrollProps extends ScreenScrollOptions, ScrollViewProps {
  gap?: number;
}

/** The scrolling body of a `Screen`. */
export function ScreenScroll({
  onRefresh,
  isRefreshing,
  gap = spacing.card,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollProps): ReactElement {
  const screenProps = useScreenScrollProps({ onRefresh, isRefreshing });

  return (
    <ScrollView
      {...screenProps}
      contentContainerStyle={[screenProps.contentContainerStyle, { gap }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
