import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Option, OptionControlProps } from "../controls/option";
import { Icon, type IconComponent } from "../primitives/icon";
import { ListGroup } from "./list-group";
import { ListRow, type ListRowProps } from "./list-row";

interface RadioRowProps extends ListRowProps {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      trailing={
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? "primary" : "muted"} />
      }
      {...rowProps}
    />
  );
}

interface RadioListProps<Value extends string> extends OptionControlProps<Value> {
  options: readonly (Option<Value> & { icon?: IconComponent })[];
}

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
