import { createContext, type ReactNode, use } from "react"
import { useColorScheme } from "react-native"
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes"

const PaletteContext = createContext<Palette | null>(null)

/** Recolours every shared component below it, as the reader does with its theme. */
export function PaletteProvider({ palette, children }: { palette: Palette; children: ReactNode }): ReactNode {
  return <PaletteContext value={palette}>{children}</PaletteContext>
}

export function usePalette(): Palette {
  const systemPalette = useColorScheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE
  return use(PaletteContext) ?? systemPalette
}
