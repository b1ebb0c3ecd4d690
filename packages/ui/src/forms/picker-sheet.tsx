import { Picker } from "@react-native-picker/picker";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { Button } from "../controls/button";
import type { OptionControlProps } from "../controls/option";
import { Card } from "../layout/card";
import { Sheet } from "../overlays/sheet";
import { fontFamilies } from "../theme/fonts";
import { BUTTON_HEIGHT } from "../theme/metrics";
import { useUiContext } from "../theme/ui-context";
import { useColors } from "../theme/use-colors";

interface PickerSheetProps<Value extends string> extends OptionControlProps<Value> {
  isOpen: boolean;
  onClose: () => void;
}

function PickerSheetContent<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionControlProps<Value>): ReactElement {
  const colors = useColors();
  const { labels } = useUiContext();
  // The iOS wheel reports every value that it stops on, so only "Done" commits. A choice in
  // Android's dialog is final.
  const [draftValue, setDraftValue] = useState(value);
  const textStyle = { color: colors.text, fontFamily: fontFamilies.medium, fontSize: 17 };

  return (
    <>
      <Card paddingVertical={0} paddingHorizontal={12}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={draftValue}
          onValueChange={Platform.OS === "android" ? onChange : setDraftValue}
          dropdownIconColor={colors.text}
          itemStyle={textStyle}
          style={[
            textStyle,
            { minHeight: BUTTON_HEIGHT, borderWidth: 0, backgroundColor: colors.surface },
          ]}
        >
          {options.map((option) => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.description ? `${option.label} · ${option.description}` : option.label}
            />
          ))}
        </Picker>
      </Card>
      <Button label={labels.done} onPress={() => onChange(draftValue)} />
    </>
  );
}

/** The platform's picker in a sheet, because on iOS it is a tall wheel. */
export function PickerSheet<Value extends string>({
  isOpen,
  onClose,
  onChange,
  ...pickerProps
}: PickerSheetProps<Value>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={pickerProps.label}>
      <PickerSheetContent
        {...pickerProps}
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}
