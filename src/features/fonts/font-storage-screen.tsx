import { useMutation } from "@tanstack/react-query"
import { Stack } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { IconButton } from "@/components/icon-button"
import { ListGroup } from "@/components/list-group"
import { LoadError } from "@/components/load-error"
import { ScrollScreen } from "@/components/scroll-screen"
import type { Font } from "@/domain/fonts/font-catalog"
import { deleteFont } from "@/domain/fonts/font-storage"
import { confirmDeletion } from "@/features/common/show-alert"
import { useFormatters } from "@/i18n/use-formatters"
import { useRuntime } from "@/store/runtime-context"
import { FontName } from "./font-preview"
import { useDownloadedFontBytes, useDownloadedFonts, useEffectiveFont, useFonts } from "./use-fonts"

/** Returns a function that deletes `fonts` after a confirmation. */
function useDeleteFonts(): (fonts: Font[], title: string) => void {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const selectedFont = useEffectiveFont()
  const { mutate } = useMutation({
    async mutationFn({ fonts, title }: { fonts: Font[]; title: string }) {
      const isInUse = fonts.some((font) => font.id === selectedFont?.id)
      const isConfirmed = await confirmDeletion(runtime, {
        title,
        message: isInUse ? t("fonts.storage.deleteInUseMessage") : t("fonts.storage.deleteMessage"),
      })
      if (!isConfirmed) return
      for (const font of fonts) await deleteFont(runtime, font.id)
    },
  })
  return (fonts, title) => mutate({ fonts, title })
}

function StoredFontRow({ font, onDelete }: { font: Font; onDelete: () => void }): ReactNode {
  const { t } = useTranslation()
  const size = useFormatters().formatFileSize(font.sizeBytes)
  const detail = useEffectiveFont()?.id === font.id ? `${size} · ${t("fonts.storage.inUse")}` : size
  return (
    <View className="min-h-16 flex-row items-center gap-2 py-2 pl-4 pr-2">
      <View className="flex-1" accessible role="group" aria-label={`${font.family}, ${detail}`}>
        <FontName font={font} />
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      </View>
      <IconButton
        icon="delete-outline"
        tone="muted"
        label={t("fonts.storage.deleteFont", { family: font.family })}
        onPress={onDelete}
      />
    </View>
  )
}

function StoredFonts(): ReactNode {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatters()
  const { isPending, isError, refetch } = useFonts()
  const fonts = useDownloadedFonts()
  const totalBytes = useDownloadedFontBytes()
  const deleteFonts = useDeleteFonts()

  if (isPending) return null
  if (isError) return <LoadError onRetry={() => void refetch()} />
  if (fonts.length === 0) {
    return (
      <EmptyState icon="text-fields" title={t("fonts.storage.emptyTitle")} message={t("fonts.storage.emptyMessage")} />
    )
  }
  return (
    <ScrollScreen>
      <View className="px-4">
        <AppText variant="display">{formatFileSize(totalBytes)}</AppText>
        <AppText tone="muted">{t("fonts.storage.fontCount", { count: fonts.length })}</AppText>
      </View>
      <ListGroup footer={t("fonts.storage.footer")}>
        {fonts.map((font) => (
          <StoredFontRow
            key={font.id}
            font={font}
            onDelete={() => deleteFonts([font], t("fonts.storage.deleteTitle", { family: font.family }))}
          />
        ))}
      </ListGroup>
      {fonts.length > 1 && (
        <Button
          variant="destructive"
          label={t("fonts.storage.deleteAll")}
          onPress={() => deleteFonts(fonts, t("fonts.storage.deleteAllTitle"))}
        />
      )}
    </ScrollScreen>
  )
}

export function FontStorageScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Stack.Screen options={{ title: t("fonts.storage.title") }} />
      <StoredFonts />
    </>
  )
}
