import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement, Ref } from "react";
import type { TextInput } from "react-native";

import { IconButton } from "../controls/icon-button";
import { useUiContext } from "../theme/ui-context";
import { FramedInput } from "./framed-input";

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
  ref,
}: SearchFieldProps): ReactElement {
  const { labels } = useUiContext();

  return (
    <FramedInput
      ref={ref}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            variant="plain"
            icon={X}
            label={labels.clear}
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
