import { TamaguiProvider } from "@tamagui/core";
import { type ReactElement, type ReactNode, useMemo } from "react";

import { RootToastHost } from "./overlays/toast-host";
import type { ColorScheme } from "./theme/colors";
import { tamaguiConfig } from "./theme/tamagui-config";
import { UiContext, type UiContextValue } from "./theme/ui-context";

interface UiProviderProps extends UiContextValue {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Requires a `SafeAreaProvider` ancestor. */
export function UiProvider({
  colorScheme,
  labels,
  resolveImageUrl,
  children,
}: UiProviderProps): ReactElement {
  const value = useMemo(() => ({ labels, resolveImageUrl }), [labels, resolveImageUrl]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
      <UiContext value={value}>
        {children}
        <RootToastHost />
      </UiContext>
    </TamaguiProvider>
  );
}
