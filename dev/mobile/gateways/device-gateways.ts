import type { Gateways } from "@remontada/mobile/src/gateways";

/** The gateways that differ between a phone and the browser preview. */
export type DeviceGateways = Omit<Gateways, "identity" | "crashReporter" | "realtime">;
