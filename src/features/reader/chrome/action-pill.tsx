import type { ReactNode } from "react"
import { AppText } from "@/components/app-text"
import { Icon, type IconName } from "@/components/icon"
import { Touchable } from "@/components/touchable"
import { useControlStyle } from "./round-button"

interface ActionPillProps {
  icon: IconName
  label: string
  onPress: () => void
}

export function ActionPill({ icon, label, onPress }: ActionPillProps): ReactNode {
  return (
    <Touchable
      className="flex-row items-center gap-3 px-5 py-3"
      style={useControlStyle()}
      pressedStyle={{ transform: [{ scale: 0.97 }] }}
      onPress={onPress}
    >
      <AppText className="flex-1" weight="600" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <Icon name={icon} />
    </Touchable>
  )
}
