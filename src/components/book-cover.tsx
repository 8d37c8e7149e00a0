import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { SHADOWS } from "@/design/layout"
import { usePalette } from "@/design/palette-context"
import { GeneratedCover } from "./generated-cover"

/** Height divided by width. */
export const COVER_HEIGHT_RATIO = 1.46

interface BookCoverProps {
  title: string
  author: string | null
  /** A cover is generated when this is null or the image cannot be decoded. */
  imageUri: string | null
  width: number
  hasShadow?: boolean
}

export function getCoverRadius(width: number): number {
  return width < 100 ? 5 : 10
}

/** Decorative: the view around it carries the accessibility label. */
export function BookCover({ title, author, imageUri, width, hasShadow = false }: BookCoverProps): ReactNode {
  const palette = usePalette()
  // A URI rather than a flag, because a list recycles this view for other books.
  const [failedUri, setFailedUri] = useState<string | null>(null)
  const borderRadius = getCoverRadius(width)
  const height = Math.round(width * COVER_HEIGHT_RATIO)
  return (
    <View aria-hidden style={{ width, height, borderRadius, boxShadow: hasShadow ? SHADOWS.cover : undefined }}>
      <View style={{ flex: 1, borderRadius, overflow: "hidden", backgroundColor: palette.placeholder }}>
        {imageUri !== null && imageUri !== failedUri ? (
          <Image
            style={StyleSheet.absoluteFill}
            source={{ uri: imageUri }}
            recyclingKey={imageUri}
            contentFit="cover"
            cachePolicy="memory"
            transition={140}
            onError={() => setFailedUri(imageUri)}
          />
        ) : (
          <GeneratedCover title={title} author={author} width={width} />
        )}
        {/* Separates a white cover from the light page and a black one from the dark page. */}
        <View style={[StyleSheet.absoluteFill, { borderRadius, borderWidth: 1, borderColor: palette.pressed }]} />
      </View>
    </View>
  )
}
