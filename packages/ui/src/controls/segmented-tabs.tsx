import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { CountBadge } from "../display/count-badge";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { useIsNarrow } from "../primitives/use-is-narrow";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { useColors } from "../theme/use-colors";
import type { OptionControlProps } from "./option";

interface SegmentedTabsProps<Value extends string> extends OptionControlProps<Value> {
  badgeCounts?: Partial<Record<Value, number>>;
}

export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
  badgeCounts,
}: SegmentedTabsProps<Value>): ReactElement {
  const colors = useColors();
  const isCrowded = options.length > 3;
  const isCompact = useIsNarrow() && isCrowded;

  return (
    <YStack borderRadius="$field" backgroundColor="$surfaceVariant" overflow="hidden">
      {/* Scrolls only when long or enlarged labels do not fit. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View role="tablist" aria-label={label} style={styles.tabList}>
          {options.map((option) => {
            const isSelected = option.value === value;
            const badgeCount = badgeCounts?.[option.value] ?? 0;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-label={badgeCount > 0 ? `${option.label} ${badgeCount}` : option.label}
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, { minWidth: options.length === 2 ? "50%" : MIN_TOUCH_SIZE }]}
              >
                <XStack
                  flexGrow={1}
                  paddingHorizontal={isCrowded ? 4 : 12}
                  alignItems="center"
                  justifyContent="center"
                  borderRadius={11}
                  backgroundColor={isSelected ? "$surfaceRaised" : "$transparent"}
                  style={isSelected && { boxShadow: `0 1px 3px ${colors.shadow}` }}
                >
                  <Text
                    variant="label"
                    fontSize={isCompact ? 11 : 13}
                    color={isSelected ? "$text" : "$muted"}
                    numberOfLines={1}
                  >
                    {option.label}
                  </Text>
                </XStack>
                <YStack position="absolute" top={0} right={0}>
                  <CountBadge count={badgeCount} />
                </YStack>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </YStack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 3 },
  tabList: { flexGrow: 1, flexDirection: "row" },
  tab: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 3 },
});
