/** `inexact`: notifications are allowed, but Android may delay them because exact alarms are not. */
export type PushPermission = "undetermined" | "denied" | "inexact" | "granted";

/** Translated text of a reminder. */
export interface ReminderContent {
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

/** Local match reminders. There is at most one per match. */
export interface PushGateway {
  /** Never shows the system prompt. */
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt if needed. Resolves to the `pushToken`, or to null when denied. */
  register(): Promise<string | null>;
  /** Replaces any reminder that is already scheduled for `matchId`. */
  schedule(matchId: string, fireAt: Date, content: ReminderContent): Promise<void>;
  cancel(matchId: string): Promise<void>;
  /** Cancels every scheduled reminder and removes the displayed ones. */
  cancelAll(): Promise<void>;
  listScheduledMatchIds(): Promise<string[]>;
  /** Opens the system page that fixes the current permission. */
  openSettings(): Promise<void>;
  /** Also reports a tap that preceded the subscription. Returns the unsubscribe function. */
  subscribeToTaps(listener: (matchId: string) => void): () => void;
}
