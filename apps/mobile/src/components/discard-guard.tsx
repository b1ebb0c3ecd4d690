import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./confirm-dialog";

/** While `isActive`, asks before the close button, a swipe or Android's back button removes the screen. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
