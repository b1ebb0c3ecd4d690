import { useThemeName } from "@tamagui/core";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { Icon, type IconComponent } from "../primitives/icon";
import { fontFamilies } from "../theme/fonts";
import { useColors } from "../theme/use-colors";
import { FieldFrame } from "./field";

export interface FramedInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function FramedInput({
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FramedInputProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame isFocused={isFocused} isInvalid={isInvalid} paddingRight={trailing ? 2 : 14}>
      {icon && <Icon icon={icon} color="muted" />}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={themeName === "dark" ? "dark" : "light"}
        maxFontSizeMultiplier={1.6}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
});
