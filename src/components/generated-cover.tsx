import type { ReactNode } from "react"
import { Platform, StyleSheet, Text, View } from "react-native"

const CLOTH_COLORS = ["#5A3B2A", "#294557", "#66511F", "#2D4B38", "#5B3444", "#343A59"] as const
const LETTERING_COLOR = "#FFF8EA"
const ORNAMENT_COLOR = "#E3BE84"

/** Below this width the title would be illegible, so the cover shows its first letter. */
const MIN_LETTERED_WIDTH = 90

/** The same title always gets the same colour. */
export function getClothColor(title: string): string {
  const codeUnitSum = title.split("").reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return CLOTH_COLORS[codeUnitSum % CLOTH_COLORS.length] ?? CLOTH_COLORS[0]
}

function LeafPair({ size }: { size: number }): ReactNode {
  const leafStyle = { width: size, height: size, backgroundColor: ORNAMENT_COLOR }
  return (
    <View style={{ flexDirection: "row", gap: size / 8 }}>
      <View style={[leafStyle, { borderTopRightRadius: size * 0.8, borderBottomLeftRadius: size * 0.8 }]} />
      <View
        style={[leafStyle, { borderTopLeftRadius: size * 0.8, borderBottomRightRadius: size * 0.8, opacity: 0.6 }]}
      />
    </View>
  )
}

interface GeneratedCoverProps {
  title: string
  author: string | null
  width: number
}

/** A cloth binding that fills its parent. Every measure is a fraction of `width`. */
export function GeneratedCover({ title, author, width }: GeneratedCoverProps): ReactNode {
  const isLettered = width >= MIN_LETTERED_WIDTH
  const titleSize = width * (isLettered ? 0.1 : 0.4)
  return (
    <View style={[styles.binding, { backgroundColor: getClothColor(title) }]}>
      <View style={[styles.spine, { width: width * 0.07 }]} />
      <View style={[styles.frame, { margin: width * 0.06, padding: width * 0.04, gap: width * 0.07 }]}>
        <Text
          style={[styles.lettering, { fontSize: titleSize, lineHeight: titleSize * 1.3, fontWeight: "700" }]}
          numberOfLines={5}
          allowFontScaling={false}
        >
          {isLettered ? title : /[\p{L}\p{N}]/u.exec(title)?.[0]}
        </Text>
        <LeafPair size={width * (isLettered ? 0.065 : 0.1)} />
        {isLettered && author !== null && (
          <Text
            style={[styles.lettering, { fontSize: width * 0.068, opacity: 0.82 }]}
            numberOfLines={2}
            allowFontScaling={false}
          >
            {author}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  binding: { flex: 1, flexDirection: "row" },
  spine: { backgroundColor: "#00000052", borderRightWidth: 1, borderRightColor: "#FFFFFF1F" },
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: 2,
    borderColor: `${ORNAMENT_COLOR}66`,
  },
  lettering: {
    alignSelf: "stretch",
    color: LETTERING_COLOR,
    textAlign: "center",
    fontFamily: Platform.select({ ios: "Georgia", default: "serif" }),
  },
})
