import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"
import { usePalette } from "@/design/palette-context"

export function LoadingIndicator(): ReactNode {
  return (
    <View className="min-h-12 grow items-center justify-center">
      <ActivityIndicator color={usePalette().accent} />
    </View>
  )
}
