import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import type { ColorName } from "../theme/colors";
import { MIN_TOUCH_SIZE } from "../theme/metrics";

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isUnderlined?: boolean;
  role?: "button" | "link";
  "aria-label"?: string;
}

/** A low-emphasis action: text only, with a full-size touch target. */
export function TextLink({
  label,
  onPress,
  color = "primary",
  isUnderlined = false,
  role = "button",
  "aria-label": accessibleName = label,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Text
        variant="label"
        color={`$${color}`}
        textAlign="center"
        textDecorationLine={isUnderlined ? "underline" : "none"}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
});
