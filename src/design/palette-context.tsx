import { createContext, type ReactNode, use } from "react"
import { useColorScheme } from "react-native"
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes"

const PaletteContext = createContext<Palette>(LIGHT_PALETTE)

/** Recolours every shared component below it, as the reader does with its theme. */
export function PaletteProvider({ palette, children }: { palette: Palette; children: ReactNode }): ReactNode {
  return <PaletteContext value={palette}>{children}</PaletteContext>
}

export function usePalette(): Palette {
  return use(PaletteContext)
}

/** For the root component alone, so that the app holds one subscription to the system's appearance. */
export function useSystemPalette(): Palette {
  return useColorScheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE
}
