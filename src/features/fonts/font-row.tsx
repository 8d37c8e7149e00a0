import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Badge } from "@/components/badge"
import { Icon } from "@/components/icon"
import { ProgressRing } from "@/components/progress-ring"
import { Touchable } from "@/components/touchable"
import { usePalette } from "@/design/palette-context"
import { canUseFont } from "@/domain/entitlement/pro-rules"
import type { Font } from "@/domain/fonts/font-catalog"
import { useFormatters } from "@/i18n/use-formatters"
import { useIsPro } from "@/store/entitlement-queries"
import { cancelFontDownload, useFontDownload } from "./font-download-store"
import { FontName } from "./font-preview"

interface RowLayoutProps {
  name: ReactNode
  detail: string
  isFailed?: boolean
  accessory?: ReactNode
  label: string
  isSelected: boolean
  onPress: () => void
}

function RowLayout({ name, detail, isFailed, accessory, label, isSelected, onPress }: RowLayoutProps): ReactNode {
  const palette = usePalette()
  return (
    <Touchable
      className="mx-2 mb-0.5 min-h-16 flex-row items-center gap-3 rounded-xl px-3 py-2"
      style={isSelected && { backgroundColor: palette.selected }}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <View className="flex-1">
        {name}
        <AppText variant="small" tone={isFailed ? "danger" : "muted"}>
          {detail}
        </AppText>
      </View>
      <View className="min-w-8 items-center">{isSelected ? <Icon name="check" tone="accent" /> : accessory}</View>
    </Touchable>
  )
}

function DownloadRing({ progress }: { progress: number }): ReactNode {
  const palette = usePalette()
  return (
    <ProgressRing progress={progress} size={28} strokeWidth={2.5}>
      <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: palette.accent }} />
    </ProgressRing>
  )
}

interface RowStatus {
  /** Follows the category in the row's second line. */
  text: string
  accessory?: ReactNode
  /** Says what the accessory means to a screen reader. */
  accessoryLabel?: string
}

interface FontRowProps {
  font: Font
  isSelected: boolean
  onSelect: () => void
}

export function FontRow({ font, isSelected, onSelect }: FontRowProps): ReactNode {
  const { t } = useTranslation()
  const { formatFileSize, formatPercent } = useFormatters()
  const isLocked = !canUseFont(font, useIsPro())
  const download = useFontDownload(font.id)

  function getStatus(): RowStatus {
    const size = formatFileSize(font.sizeBytes)
    if (!font.proOnly) return { text: t("fonts.included") }
    if (download?.state === "downloading") {
      const text = t("fonts.progress", { percent: formatPercent(download.progress), size })
      return { text, accessory: <DownloadRing progress={download.progress} />, accessoryLabel: t("common.cancel") }
    }
    if (isLocked) {
      const accessory = <Badge icon="lock-outline" tone="accent" label={t("common.pro")} />
      return { text: size, accessory, accessoryLabel: t("common.pro") }
    }
    if (font.state === "downloaded") return { text: t("fonts.downloaded") }
    if (download?.state === "failed") {
      const accessory = <Badge icon="refresh" tone="danger" label={t("fonts.retry")} />
      return { text: t(`fonts.failed.${download.errorCode}`), accessory, accessoryLabel: t("common.retry") }
    }
    return { text: size, accessory: <Icon name="file-download" tone="accent" />, accessoryLabel: t("fonts.download") }
  }

  const { text, accessory, accessoryLabel } = getStatus()
  const isFailed = download?.state === "failed" && !isLocked
  const detail = isFailed ? text : `${t(`fonts.category.${font.category}`)} · ${text}`
  return (
    <RowLayout
      name={<FontName font={font} tone={isSelected ? "accent" : "text"} />}
      detail={detail}
      isFailed={isFailed}
      accessory={accessory}
      label={[font.family, detail, accessoryLabel].filter(Boolean).join(", ")}
      isSelected={isSelected}
      onPress={download?.state === "downloading" ? () => cancelFontDownload(font.id) : onSelect}
    />
  )
}

export function SystemFontRow({ isSelected, onSelect }: Omit<FontRowProps, "font">): ReactNode {
  const { t } = useTranslation()
  return (
    <RowLayout
      name={
        <AppText variant="title" weight="400" tone={isSelected ? "accent" : "text"}>
          {t("fonts.system")}
        </AppText>
      }
      detail={t("fonts.systemDetail")}
      label={`${t("fonts.system")}, ${t("fonts.systemDetail")}`}
      isSelected={isSelected}
      onPress={onSelect}
    />
  )
}
