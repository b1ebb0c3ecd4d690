import { createContext, type ReactElement, type ReactNode, useContext } from "react";

import type { AppearanceGateway } from "./appearance";
import type { CalendarGateway } from "./calendar";
import type { CrashReporterGateway } from "./crash-reporter";
import type { DateTimePickerGateway } from "./date-time-picker";
import type { IdentityGateway } from "./identity";
import type { PhotoPickerGateway, SpreadsheetPickerGateway } from "./pickers";
import type { PushGateway } from "./push";
import type { RealtimeGateway } from "./realtime";
import type { ShareGateway } from "./share";
import type { TokenStorageGateway } from "./token-storage";
import type { ViewCaptureGateway } from "./view-capture";

/** Platform services that need credentials, a custom build or a phone. The entry point passes them. */
export interface Gateways {
  identity: IdentityGateway;
  tokenStorage: TokenStorageGateway;
  push: PushGateway;
  calendar: CalendarGateway;
  share: ShareGateway;
  spreadsheetPicker: SpreadsheetPickerGateway;
  photoPicker: PhotoPickerGateway;
  viewCapture: ViewCaptureGateway;
  dateTimePicker: DateTimePickerGateway;
  appearance: AppearanceGateway;
  crashReporter: CrashReporterGateway;
  realtime: RealtimeGateway;
}

const GatewaysContext = createContext<Gateways | null>(null);

interface GatewaysProviderProps {
  gateways: Gateways;
  children: ReactNode;
}

export function GatewaysProvider({ gateways, children }: GatewaysProviderProps): ReactElement {
  return <GatewaysContext value={gateways}>{children}</GatewaysContext>;
}

export function useGateways(): Gateways {
  const gateways = useContext(GatewaysContext);
  if (gateways === null) {
    throw new Error("useGateways was called outside GatewaysProvider");
  }
  return gateways;
}
