import { createContext, useContext } from "react";

/** Translated names of the controls that components render on their own. */
export interface UiLabels {
  back: string;
  close: string;
  clear: string;
  done: string;
  loading: string;
}

export interface UiContextValue {
  labels: UiLabels;
  /** Turns a photo path from the server into an absolute URL. */
  resolveImageUrl: (path: string) => string;
}

export const UiContext = createContext<UiContextValue | null>(null);

export function useUiContext(): UiContextValue {
  const value = useContext(UiContext);
  if (value === null) {
    throw new Error("useUiContext requires a UiProvider ancestor.");
  }
  return value;
}
