import { createContext, useContext } from "react";
import { create } from "zustand";

export interface Session {
  token: string;
  playerId: string;
  isProfileComplete: boolean;
}

interface SessionState {
  session: Session | null;
  /** The deep link to open once sign-in and profile setup are complete. */
  pendingHref: string | null;
}

export const useSessionStore = create<SessionState>()(() => ({ session: null, pendingHref: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session });
}

export function markProfileComplete(): void {
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, isProfileComplete: true },
  }));
}

export function endSession(): void {
  useSessionStore.setState({ session: null });
}

export function setPendingHref(pendingHref: string | null): void {
  useSessionStore.setState({ pendingHref });
}

/** Provided by the signed-in layout, so the id stays defined while its screens unmount. */
export const ViewerIdContext = createContext<string | null>(null);

/** Returns the id of the signed-in player. */
export function useViewerId(): string {
  const viewerId = useContext(ViewerIdContext);
  if (viewerId === null) {
    throw new Error("useViewerId was called outside the signed-in layout");
  }
  return viewerId;
}
