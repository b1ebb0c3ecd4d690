/** Stores the session token. */
export interface TokenStorageGateway {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
