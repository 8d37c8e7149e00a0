import type { ReactNode } from "react"
import { View } from "react-native"
import { Bar } from "react-native-progress"
import { usePalette } from "@/design/palette-context"

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number
  /** The accessibility label. */
  label: string
  height?: number
}

export function ProgressBar({ progress, label, height = 8 }: ProgressBarProps): ReactNode {
  const palette = usePalette()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={height}
        borderRadius={height / 2}
        borderWidth={0}
        color={palette.accent}
        unfilledColor={palette.border}
        animated={false}
      />
    </View>
  )
}
