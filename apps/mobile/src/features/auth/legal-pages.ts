import { resolveApiUrl } from "@remontada/api-client";
import { openBrowserAsync } from "expo-web-browser";

import { usePreferencesStore } from "../../stores/preferences";

/** Opens one of the server's pages in the in-app browser, in the app's language. */
export function openLegalPage(page: "privacy" | "terms" | "contact"): void {
  void openBrowserAsync(resolveApiUrl(`/${page}?lang=${usePreferencesStore.getState().language}`));
}
