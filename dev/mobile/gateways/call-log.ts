export type GatewayCall =
  | { method: "push.register" }
  | { method: "push.schedule"; matchId: string; fireAt: string }
  | { method: "push.cancel"; matchId: string }
  | { method: "push.cancelAll" }
  | { method: "push.openSettings" }
  | { method: "calendar.addEvent"; title: string; startDate: string; location?: string }
  | { method: "share.shareText"; message: string };

declare global {
  /** Read by Playwright, and handy in the debugger's console. */
  var gatewayCalls: GatewayCall[];
}

globalThis.gatewayCalls = [];

export function recordCall(call: GatewayCall): void {
  globalThis.gatewayCalls.push(call);
}
