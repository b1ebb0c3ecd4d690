export type IdentityProvider = "apple" | "google";

/** The provider's proof of identity, in the shape that `POST /auth/session` takes. */
export interface IdentityCredential {
  provider: IdentityProvider;
  idToken: string;
  nonce: string;
}

export interface IdentityGateway {
  /** Resolves to null when the player cancels, and rejects when the provider reports an error. */
  signIn(provider: IdentityProvider): Promise<IdentityCredential | null>;
}
