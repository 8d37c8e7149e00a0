import { applyOpacity, DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes"

type ReaderThemeName = "light" | "sepia" | "dark"

export interface ReaderTheme {
  page: string
  /** Near black or white, so that the translation keeps a contrast of 4.5:1 at 60% opacity. */
  text: string
  /** The fill of the floating buttons. */
  control: string
  /** For the controls and the sheets. */
  palette: Palette
}

type ThemeColors = Pick<ReaderTheme, "page" | "text" | "control"> &
  Pick<Palette, "background" | "surface" | "muted" | "accent" | "selected" | "border">

function createTheme(base: Palette, { page, text, control, ...colors }: ThemeColors): ReaderTheme {
  const pressed = applyOpacity(text, 0.1)
  const palette = { ...base, ...colors, text, pressed, separator: colors.border, placeholder: colors.surface }
  return { page, text, control, palette }
}

export const READER_THEMES: Record<ReaderThemeName, ReaderTheme> = {
  light: createTheme(LIGHT_PALETTE, {
    page: "#FDFCFA",
    text: "#0E0D0C",
    control: "#FFFFFF",
    background: "#F6F5F2",
    surface: "#EBE9E5",
    muted: "#5B5955",
    accent: "#8A4A20",
    selected: "#F0E2D6",
    border: "#DFDCD6",
  }),
  sepia: createTheme(LIGHT_PALETTE, {
    page: "#EFE4CF",
    text: "#0F0A04",
    control: "#FFF7E6",
    background: "#F4EBD9",
    surface: "#E7DBC3",
    muted: "#5A5040",
    accent: "#7D4320",
    selected: "#E6D0B1",
    border: "#D8CAAE",
  }),
  dark: createTheme(DARK_PALETTE, {
    page: "#131211",
    text: "#E9E5DF",
    control: "#33302D",
    background: "#1E1C1A",
    surface: "#2B2926",
    muted: "#B0AAA2",
    accent: "#F2B084",
    selected: "#4A392C",
    border: "#3B3834",
  }),
}
