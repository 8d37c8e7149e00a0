import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import Svg, { Path } from "react-native-svg"
import type { Tone } from "@/components/app-text"
import { usePalette } from "@/design/palette-context"
import fontOutlines from "./font-outlines.generated.json"
import { type FontOutlines, OUTLINE_UNITS_PER_EM } from "./text-outline"

const OUTLINES_BY_FONT_ID: Record<string, FontOutlines> = fontOutlines

/** In outline units. The line box has room for Thai and Devanagari marks, and for overhanging letters. */
const ASCENT = 106
const LINE_HEIGHT = 144
const OVERHANG = 4

const MAX_FONT_SCALE = 1.4

interface FontPreviewProps {
  fontId: string
  text: keyof FontOutlines
  fontSize?: number
  tone?: Tone
}

/** Draws text in a font that need not be installed, and shrinks it to fit. Its parent carries the label. */
export function FontPreview({ fontId, text, fontSize = 19, tone = "text" }: FontPreviewProps): ReactNode {
  const palette = usePalette()
  const { fontScale } = useWindowDimensions()
  const outline = OUTLINES_BY_FONT_ID[fontId]?.[text]
  if (!outline) return null
  const scale = (fontSize * Math.min(fontScale, MAX_FONT_SCALE)) / OUTLINE_UNITS_PER_EM
  const width = outline.width + OVERHANG
  return (
    <View aria-hidden style={{ width: width * scale, maxWidth: "100%", height: LINE_HEIGHT * scale, flexShrink: 1 }}>
      <Svg width="100%" height="100%" viewBox={`0 ${-ASCENT} ${width} ${LINE_HEIGHT}`}>
        <Path d={outline.path} fill={palette[tone]} />
      </Svg>
    </View>
  )
}

/** The family name in its own face, followed by a word in its script unless that is Latin. */
export function FontName({ font, tone }: { font: { id: string; scripts: string[] }; tone?: Tone }): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <FontPreview fontId={font.id} text="name" tone={tone} />
      {font.scripts[0] !== "latin" && <FontPreview fontId={font.id} text="specimen" tone={tone} />}
    </View>
  )
}
