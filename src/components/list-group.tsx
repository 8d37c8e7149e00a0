import { Children, Fragment, type ReactNode } from "react"
import { View } from "react-native"
import { usePalette } from "@/design/palette-context"
import { AppText } from "./app-text"

export function GroupHeading({ children }: { children: string }): ReactNode {
  return (
    <AppText className="px-4" role="heading" tone="muted" weight="700">
      {children}
    </AppText>
  )
}

interface ListGroupProps {
  title?: string
  footer?: string
  children: ReactNode
}

/** A card of rows, with a separator between its direct children. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactNode {
  const palette = usePalette()
  return (
    <View className="gap-2.5">
      {title && <GroupHeading>{title}</GroupHeading>}
      <View
        className="overflow-hidden rounded-3xl border"
        style={{ backgroundColor: palette.surface, borderColor: palette.border }}
      >
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as { key?: string }).key ?? index}>
            {index > 0 && <View className="h-px" style={{ backgroundColor: palette.separator }} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer && (
        <AppText className="px-4" variant="small" tone="muted">
          {footer}
        </AppText>
      )}
    </View>
  )
}
