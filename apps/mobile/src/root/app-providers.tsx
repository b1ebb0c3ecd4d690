import { resolveApiUrl } from "@remontada/api-client";
import { fontAssets, type UiLabels, UiProvider } from "@remontada/ui";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { type Gateways, GatewaysProvider } from "../gateways";
import { useAppColorScheme } from "./use-app-color-scheme";
import { useRestoredState } from "./use-restored-state";

interface AppProvidersProps {
  apiUrl: string;
  gateways: Gateways;
  children: ReactNode;
}

function useUiLabels(): UiLabels {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      back: t("common.back"),
      close: t("common.close"),
      clear: t("common.clearSearch"),
      done: t("common.done"),
      loading: t("common.loading"),
    }),
    [t],
  );
}

/** Keeps the splash screen visible until the fonts, the preferences and the session have loaded. */
export function AppProviders({
  apiUrl,
  gateways,
  children,
}: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useRestoredState(apiUrl, gateways);
  const colorScheme = useAppColorScheme();
  const labels = useUiLabels();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <GatewaysProvider gateways={gateways}>
          <UiProvider colorScheme={colorScheme} labels={labels} resolveImageUrl={resolveApiUrl}>
            {children}
          </UiProvider>
        </GatewaysProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
