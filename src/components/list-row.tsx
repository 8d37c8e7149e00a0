import type { ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { Touchable } from "./touchable"

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 px-4 py-3"

interface ListRowProps {
  title: string
  detail?: string
  /** Muted text at the trailing edge. */
  value?: string
  icon?: IconName
  /** A control or badge at the trailing edge. */
  accessory?: ReactNode
  /** For a row that opens another screen or a picker. */
  hasChevron?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
  onPress?: () => void
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  accessory,
  hasChevron = false,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={isDestructive ? "danger" : "accent"} />}
      <View className="shrink grow">
        <AppText className="text-left" weight="600" tone={isDestructive ? "danger" : "text"}>
          {title}
        </AppText>
        {detail && (
          <AppText className="text-left" variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {value && (
        <AppText className="max-w-[55%] text-right" tone="muted">
          {value}
        </AppText>
      )}
      {accessory}
      {hasChevron && (
        <View className="-mx-1.5">
          <Icon name="chevron-right" size={22} tone="muted" />
        </View>
      )}
    </>
  )
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>
  return (
    <Touchable
      className={ROW_CLASS_NAME}
      style={isDisabled && { opacity: 0.5 }}
      disabled={isDisabled}
      onPress={onPress}
    >
      {content}
    </Touchable>
  )
}
