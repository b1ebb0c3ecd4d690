const sharedColors = {
  onHero: "#ffffff",
  onHeroMuted: "#bccbee",
  heroRaised: "rgba(255, 255, 255, 0.11)",
  accent: "#d9f24a",
  onAccent: "#17200a",
  gold: "#ffd45c",
  silver: "#d5dae3",
  bronze: "#eaa877",
  /** Unchanged in dark mode: QR codes and provider buttons must stay dark on white. */
  paper: "#ffffff",
  ink: "#1c1a15",
  transparent: "transparent",
};

const lightColors = {
  ...sharedColors,
  background: "#f6f5f1",
  surface: "#ffffff",
  surfaceVariant: "#edebe5",
  surfaceRaised: "#ffffff",
  border: "#e2dfd7",
  switchTrack: "#989282",
  text: "#1c1a15",
  muted: "#676151",
  primary: "#1650d8",
  onPrimary: "#ffffff",
  primarySoft: "#e6edfd",
  hero: "#0f2a63",
  success: "#12703a",
  successSoft: "#e0f4e6",
  danger: "#b82e28",
  onDanger: "#ffffff",
  dangerSoft: "#fce9e7",
  warning: "#855200",
  warningSoft: "#fdf0d3",
  scrim: "rgba(15, 14, 11, 0.55)",
  shadow: "rgba(28, 26, 21, 0.18)",
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const darkColors: Colors = {
  ...sharedColors,
  background: "#0f0e0b",
  surface: "#1c1a16",
  surfaceVariant: "#292721",
  surfaceRaised: "#45413a",
  border: "#34312a",
  switchTrack: "#6f6a5c",
  text: "#f7f6f3",
  muted: "#aba594",
  primary: "#8ab0ff",
  onPrimary: "#0a1a3d",
  primarySoft: "#182746",
  hero: "#14306e",
  success: "#62d68e",
  successSoft: "#13301e",
  danger: "#ff8f87",
  onDanger: "#3a0d0a",
  dangerSoft: "#3a1a18",
  warning: "#f5c35c",
  warningSoft: "#382a0d",
  scrim: "rgba(0, 0, 0, 0.7)",
  shadow: "rgba(0, 0, 0, 0.5)",
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const avatarColors = [
  { background: "#c7f5de", foreground: "#11603a" },
  { background: "#f5ebc7", foreground: "#604f11" },
  { background: "#f5c7d6", foreground: "#60112b" },
  { background: "#e6c7f5", foreground: "#461160" },
  { background: "#c7e2f5", foreground: "#113f60" },
  { background: "#f5d9c7", foreground: "#603011" },
] as const;

export type Tone = "neutral" | "primary" | "success" | "danger" | "warning" | "accent";

export const toneColors: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: "surfaceVariant", foreground: "muted" },
  primary: { background: "primarySoft", foreground: "primary" },
  success: { background: "successSoft", foreground: "success" },
  danger: { background: "dangerSoft", foreground: "danger" },
  warning: { background: "warningSoft", foreground: "warning" },
  accent: { background: "accent", foreground: "onAccent" },
};

const medalColors: Partial<Record<number, ColorName>> = { 1: "gold", 2: "silver", 3: "bronze" };

export function getMedalColor(rank: number | null): ColorName | undefined {
  return rank === null ? undefined : medalColors[rank];
}
