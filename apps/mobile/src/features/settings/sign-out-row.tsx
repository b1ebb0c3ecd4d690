import { ListRow } from "@remontada/ui";
import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { signOut } from "../auth/sign-out";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t("settings.signOut.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon={LogOut}
        title={t("settings.signOut.title")}
        message={t("settings.signOut.message")}
        confirmLabel={t("settings.signOut.action")}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
