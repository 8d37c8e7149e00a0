import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { MAX_CONTENT_WIDTH } from "@/design/layout"

/** A centred, scrolling column below a header, clear of the safe areas and the keyboard. */
export function ScrollScreen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        alignItems: "center",
        paddingTop: 16,
        paddingLeft: insets.left + 16,
        paddingRight: insets.right + 16,
        paddingBottom: insets.bottom + 32,
      }}
    >
      <View className="w-full gap-5" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        {children}
      </View>
    </ScrollView>
  )
}
