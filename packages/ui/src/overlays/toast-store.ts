import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export interface Toast {
  message: string;
  tone?: "success" | "danger" | "neutral";
}

interface ToastState {
  toast: Toast | null;
  /** Hosts inside open overlays, bottom to top. Only the top host draws the toast. */
  overlayHostIds: readonly string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, overlayHostIds: [] }));

/** Replaces the current toast. Callable outside React. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerOverlayHost(hostId: string): () => void {
  useToastStore.setState((state) => ({ overlayHostIds: [...state.overlayHostIds, hostId] }));
  return () =>
    useToastStore.setState((state) => ({
      overlayHostIds: state.overlayHostIds.filter((id) => id !== hostId),
    }));
}
