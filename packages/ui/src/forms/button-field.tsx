import { XStack } from "@tamagui/stacks";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";

import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { Field, FieldFrame, type FieldProps } from "./field";

interface ButtonFieldProps extends FieldProps {
  value: string | null | undefined;
  /** Muted text after the value. */
  description?: string;
  placeholder?: string;
  icon?: IconComponent;
  chevron?: "right" | "down";
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system dialog. */
export function ButtonField({
  value,
  description,
  placeholder,
  icon,
  chevron = "right",
  onPress,
  ...fieldProps
}: ButtonFieldProps): ReactElement {
  const text = value ?? placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={[fieldProps.label, text, description].filter(Boolean).join(", ")}
        onPress={() => onPress()}
      >
        <FieldFrame isInvalid={Boolean(fieldProps.error)}>
          {icon && <Icon icon={icon} />}
          <XStack flex={1} gap={12} alignItems="center">
            <Text
              variant="bodyLarge"
              fontFamily={description ? "$semibold" : "$body"}
              color={value ? "$text" : "$muted"}
              flexShrink={1}
              numberOfLines={1}
            >
              {text}
            </Text>
            {description ? (
              <Text color="$muted" flex={1} numberOfLines={1}>
                {description}
              </Text>
            ) : null}
          </XStack>
          <Icon icon={chevron === "right" ? ChevronRight : ChevronDown} />
        </FieldFrame>
      </Touchable>
    </Field>
  );
}
