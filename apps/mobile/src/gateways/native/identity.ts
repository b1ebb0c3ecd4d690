import { AuthRequest, ResponseType } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";

import type { IdentityCredential, IdentityGateway, IdentityProvider } from "../identity";

interface IdentityConfig {
  /** The server's public HTTPS origin, which is also the app link's host. */
  apiUrl: string;
  clientIds: Record<IdentityProvider, string | undefined>;
}

interface ProviderProtocol {
  authorizationEndpoint: string;
  scopes: string[];
  extraParams: Record<string, string>;
  cancellationError: string;
}

const PROTOCOLS: Record<IdentityProvider, ProviderProtocol> = {
  apple: {
    authorizationEndpoint: "https://appleid.apple.com/auth/authorize",
    scopes: ["email"],
    // Apple refuses any scope unless the response is posted as a form.
    extraParams: { response_mode: "form_post" },
    cancellationError: "user_cancelled_authorize",
  },
  google: {
    authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
    scopes: ["openid", "email"],
    extraParams: { prompt: "select_account" },
    cancellationError: "access_denied",
  },
};

/**
 * Runs the authorization-code flow. The provider redirects to the server's callback, which
 * exchanges the code and redirects to `/auth/return` with the ID token in the fragment.
 */
export function createIdentityGateway({ apiUrl, clientIds }: IdentityConfig): IdentityGateway {
  async function signIn(provider: IdentityProvider): Promise<IdentityCredential | null> {
    const clientId = clientIds[provider];
    if (!clientId) {
      throw new Error(`No client id is configured for provider "${provider}"`);
    }
    const protocol = PROTOCOLS[provider];
    // Only the hash leaves through the browser, so an intercepted ID token opens no session.
    const nonce = randomUUID();
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    const request = new AuthRequest({
      clientId,
      redirectUri: `${apiUrl}/auth/${provider}/callback`,
      responseType: ResponseType.Code,
      scopes: protocol.scopes,
      // The server exchanges the code with its client secret and never sees a verifier.
      usePKCE: false,
      extraParams: { ...protocol.extraParams, nonce: nonceHash },
    });

    // `request.promptAsync` would wait for `redirectUri`, but the flow ends at the return URL.
    const browserResult = await openAuthSessionAsync(
      await request.makeAuthUrlAsync({ authorizationEndpoint: protocol.authorizationEndpoint }),
      `${apiUrl}/auth/return`,
      { preferUniversalLinks: true },
    );
    if (browserResult.type !== "success") {
      return null;
    }

    const result = request.parseReturnUrl(browserResult.url);
    if (result.type === "success" && result.params.id_token) {
      return { provider, idToken: result.params.id_token, nonce };
    }
    const errorCode = result.type === "error" ? result.error?.code : "missing_id_token";
    if (errorCode === protocol.cancellationError) {
      return null;
    }
    throw new Error(`Sign-in with provider "${provider}" failed: ${errorCode}`);
  }

  return { signIn };
}
