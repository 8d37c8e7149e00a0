import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/app-text"
import { Badge } from "@/components/badge"
import { Icon } from "@/components/icon"
import type { BookDisplay } from "./use-book-display"

/** The status badge and the reading progress. */
export function BookStatusLine({ status, readPercent }: Pick<BookDisplay, "status" | "readPercent">): ReactNode {
  return (
    <View style={styles.line}>
      <Badge {...status} />
      {readPercent !== null && (
        <View style={styles.readingProgress}>
          <Icon name="auto-stories" size={14} tone="muted" />
          <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
            {readPercent}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 4 },
  readingProgress: { flexDirection: "row", alignItems: "center", gap: 4 },
})
