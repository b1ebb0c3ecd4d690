import Constants from "expo-constants";

const DEFAULT_API_PORT = "8000";

/** The API runs on the machine that serves the bundle: Metro's host on a phone, the page's in a browser. */
export function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri ?? globalThis.location.host;
  const { hostname } = new URL(`http://${host}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
