export interface Palette {
  isDark: boolean
  background: string
  /** Cards, headers, the tab bar and idle chips. */
  surface: string
  text: string
  muted: string
  accent: string
  accentPressed: string
  onAccent: string
  success: string
  warning: string
  danger: string
  border: string
  separator: string
  /** Translucent, so that it works over any fill. */
  pressed: string
  selected: string
  placeholder: string
  scrim: string
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: "#F5EFE6",
  surface: "#F0E8DB",
  text: "#3B2F2F",
  muted: "#6B5D50",
  accent: "#954D17",
  accentPressed: "#7A3E12",
  onAccent: "#FAF5EF",
  success: "#2A6547",
  warning: "#795407",
  danger: "#9A3E31",
  border: "#DDD2C0",
  separator: "#DFD5C4",
  pressed: "#3B2F2F1A",
  selected: "#EBDCCA",
  placeholder: "#E2D9CB",
  scrim: "#1C171480",
}

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: "#1F1B17",
  surface: "#2A2520",
  text: "#F5EFE6",
  muted: "#B8AFA6",
  accent: "#E0914D",
  accentPressed: "#C97B39",
  onAccent: "#241A12",
  success: "#67B488",
  warning: "#D4A844",
  danger: "#EA8A7A",
  border: "#3F3933",
  separator: "#3F3933",
  pressed: "#F5EFE61F",
  selected: "#3F3124",
  placeholder: "#3A352F",
  scrim: "#000000A6",
}

/** `color` is `#RRGGBB`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255)
  return `${color}${alpha.toString(16).padStart(2, "0")}`
}
