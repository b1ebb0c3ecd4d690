import { ExpoRoot } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import type { Gateways } from "../gateways";
import { AppProviders } from "./app-providers";

const routes = require.context("../app");

interface AppProps {
  apiUrl: string;
  gateways: Gateways;
  /** Drawn above the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ apiUrl, gateways, children }: AppProps): ReactElement {
  return (
    <AppProviders apiUrl={apiUrl} gateways={gateways}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
