import { deleteSession } from "@remontada/api-client";

import { endSession, getSession } from "../../stores/session";

/** Ends the session on this phone at once, also offline, and asks the server to revoke it. */
export function signOut(): void {
  const headers = { Authorization: `Bearer ${getSession()?.token}` };
  endSession();
  // The phone has discarded its only copy of the token, so a failed revocation needs no message.
  void deleteSession({ headers, throwOnError: false });
}
