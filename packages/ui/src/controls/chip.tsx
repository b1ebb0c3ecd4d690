import { XStack } from "@tamagui/stacks";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable, type TouchableProps } from "../primitives/touchable";
import { spacing } from "../theme/metrics";
import type { OptionControlProps } from "./option";

/** Leaves part of the next chip in view on the narrowest phone. */
const MAX_GROUPED_CHIP_WIDTH = 220;

interface ChipProps extends Pick<TouchableProps, "role" | "aria-label" | "aria-checked"> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  /** Marks a chip that opens a picker. */
  hasChevron?: boolean;
  maxWidth?: number;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasChevron = false,
  maxWidth = 280,
  ...accessibilityProps
}: ChipProps): ReactElement {
  const foreground = isSelected ? "background" : "text";

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.target, { maxWidth }]}
      {...accessibilityProps}
    >
      <XStack
        minHeight={36}
        paddingHorizontal={13}
        gap={6}
        alignItems="center"
        borderRadius="$pill"
        borderWidth={1}
        borderColor={isSelected ? "$text" : "$border"}
        backgroundColor={isSelected ? "$text" : "$surface"}
      >
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <Text variant="label" color={`$${foreground}`} flexShrink={1} numberOfLines={1}>
          {label}
        </Text>
        {hasChevron && <Icon icon={ChevronDown} size={16} color={foreground} />}
      </XStack>
    </Touchable>
  );
}

/** A single choice, as a row of chips that scrolls under the screen's side margins. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionControlProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            maxWidth={MAX_GROUPED_CHIP_WIDTH}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding extends the 36-point chip to a 44-point target.
  target: { paddingVertical: 4, flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen, marginVertical: -4 },
  group: { flexDirection: "row", gap: 6, paddingHorizontal: spacing.screen },
});
