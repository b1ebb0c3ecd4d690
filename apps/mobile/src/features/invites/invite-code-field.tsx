import { fontFamilies, IconButton, TextField } from "@remontada/ui";
import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { normalizeInviteText, parseInviteCode } from "./invite-code";

interface InviteCodeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

export function InviteCodeField({
  value,
  error,
  onChange,
  onSubmit,
}: InviteCodeFieldProps): ReactElement {
  const { t } = useTranslation();

  function changeText(text: string): void {
    onChange(normalizeInviteText(text));
    if (parseInviteCode(text) !== null) {
      // The preview appears where the keyboard is.
      Keyboard.dismiss();
    }
  }

  return (
    <TextField
      label={t("invites.join.code")}
      placeholder={t("invites.join.placeholder")}
      hint={t("invites.join.hint")}
      error={error}
      value={value}
      onChangeText={changeText}
      onSubmitEditing={onSubmit}
      autoFocus={value === ""}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      maxFontSizeMultiplier={1.2}
      style={styles.input}
      trailing={
        <IconButton
          variant="plain"
          icon={ClipboardPaste}
          label={t("invites.join.paste")}
          onPress={() => void getStringAsync().then(changeText)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 60, fontFamily: fontFamilies.bold, fontSize: 22, letterSpacing: 3 },
});
