import type { ReactElement } from "react";
import { Switch } from "react-native";

import type { IconComponent } from "../primitives/icon";
import { useColors } from "../theme/use-colors";
import { ListRow } from "./list-row";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  // React Native for Web takes the colour of a thumb that is on from a separate prop.
  const thumbColors = { thumbColor: colors.paper, activeThumbColor: colors.paper };

  return (
    <ListRow
      {...rowProps}
      actions={
        <Switch
          // `Switch` does not translate `aria-label` for the platform.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.switchTrack, true: colors.primary }}
          {...thumbColors}
        />
      }
    />
  );
}
