export interface CrashReporterGateway {
  /** The player id is the only personal data that a report carries. Null after sign-out. */
  setPlayerId(playerId: string | null): void;
  reportError(error: unknown): void;
}
