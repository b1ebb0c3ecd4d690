export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location?: string;
  notes?: string;
}

/** `unknown`: Android does not report what the player did in the calendar app. */
export type CalendarOutcome = "saved" | "cancelled" | "unknown";

export interface CalendarGateway {
  /** False once the player has denied calendar access. */
  isAvailable(): Promise<boolean>;
  /** Opens the system's event dialog, prefilled with `event`. */
  addEvent(event: CalendarEvent): Promise<CalendarOutcome>;
}
