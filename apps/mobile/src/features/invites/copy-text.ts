import { showToast } from "@remontada/ui";
import { setStringAsync } from "expo-clipboard";

import { i18n } from "../../i18n";

/** Copies `text` and shows `successMessage`, or an error when the system refuses. */
export async function copyText(text: string, successMessage: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  showToast(
    isCopied
      ? { message: successMessage }
      : { message: i18n.t("common.errors.unexpected"), tone: "danger" },
  );
}
