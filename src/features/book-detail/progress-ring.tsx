import type { ReactNode } from "react"
import { View } from "react-native"
import { Circle } from "react-native-progress"
import type { Tone } from "@/components/app-text"
import { usePalette } from "@/design/palette-context"

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number
  size: number
  thickness: number
  tone: Tone
  /** Centred in the ring. */
  children?: ReactNode
}

/** Decorative: the text beside it states the progress. */
export function ProgressRing({ progress, size, thickness, tone, children }: ProgressRingProps): ReactNode {
  const palette = usePalette()
  return (
    <View aria-hidden>
      <Circle
        progress={progress}
        size={size}
        thickness={thickness}
        color={palette[tone]}
        unfilledColor={palette.border}
        fill="none"
        borderWidth={0}
        strokeCap="round"
        animated={false}
      />
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  )
}
