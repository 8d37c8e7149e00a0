import { FlashList } from "@shopify/flash-list"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { EmptyState } from "@/components/empty-state"
import { LoadError } from "@/components/load-error"
import { Sheet } from "@/components/sheet"
import { Touchable } from "@/components/touchable"
import type { NavigationEntry } from "@/db/navigation-repository"
import { usePalette } from "@/design/palette-context"
import { getTextDirection } from "@/epub/language"
import { EngineAttribution } from "@/features/common/engine-attribution"
import { useFormatters } from "@/i18n/use-formatters"
import { useReaderBook, useReaderSession, useReaderSheet, useReaderState } from "./reader-context"
import { getEntryTitle, useNavigationEntries } from "./use-navigation-entries"

const MAX_INDENT_DEPTH = 4
const INDENT_WIDTH = 18
/** Rows shown above the current one, for context. */
const LEADING_ROW_COUNT = 3

interface ContentsRowProps {
  entry: NavigationEntry
  progress: number | undefined
  isCurrent: boolean
  hasChildren: boolean
}

function ContentsRow({ entry, progress, isCurrent, hasChildren }: ContentsRowProps): ReactNode {
  const palette = usePalette()
  const session = useReaderSession()
  const { formatPercent } = useFormatters()
  const direction = getTextDirection(useReaderBook().targetLang)
  const isBilingual = useReaderState((state) => state.mode === "bilingual")
  const { spineIndex, segmentOrder, fragment, depth, label } = entry
  const title = getEntryTitle(entry)

  function openEntry(): void {
    if (spineIndex === null) return
    session.goToLocation({ spineIndex, segmentOrder, characterOffset: 0, fragment: fragment ?? undefined })
  }

  return (
    <Touchable
      className="mx-2 min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2.5"
      style={[{ direction }, isCurrent && { backgroundColor: palette.selected }]}
      aria-label={title}
      aria-selected={isCurrent}
      disabled={spineIndex === null}
      onPress={openEntry}
    >
      <View className="flex-1" style={{ paddingStart: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}>
        <AppText
          tone={isCurrent ? "accent" : "text"}
          weight={isCurrent || hasChildren ? "600" : "400"}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {isBilingual && title !== label && (
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {label}
          </AppText>
        )}
      </View>
      {progress !== undefined && (
        <AppText variant="small" tone={isCurrent ? "accent" : "muted"} style={{ fontVariant: ["tabular-nums"] }}>
          {formatPercent(progress)}
        </AppText>
      )}
    </Touchable>
  )
}

function ContentsList(): ReactNode {
  const { t } = useTranslation()
  const { sections, textLength } = useReaderSession().outline
  const { data: entries, isError, refetch } = useNavigationEntries()
  const currentOrder = useReaderState((state) => state.page?.entryOrder)
  const progressByOrder = new Map(sections.map((section) => [section.entryOrder, section.textOffset / textLength]))

  if (isError) return <LoadError onRetry={() => void refetch()} />
  if (!entries) return null
  if (entries.length === 0) return <EmptyState icon="toc" title={t("reader.noContents")} />
  return (
    <FlashList
      data={entries}
      initialScrollIndex={Math.max(0, (currentOrder ?? 0) - LEADING_ROW_COUNT)}
      contentContainerStyle={{ paddingTop: 4, paddingBottom: 32 }}
      nestedScrollEnabled
      renderItem={({ item, index }) => (
        <ContentsRow
          entry={item}
          progress={progressByOrder.get(index)}
          isCurrent={index === currentOrder}
          hasChildren={(entries[index + 1]?.depth ?? 0) > item.depth}
        />
      )}
    />
  )
}

export function ContentsSheet(): ReactNode {
  const { t } = useTranslation()
  const { isOpen, close } = useReaderSheet("contents")
  return (
    <Sheet isOpen={isOpen} onClose={close} title={t("reader.contents")} size="full">
      <ContentsList />
      <EngineAttribution style={{ paddingVertical: 8 }} />
    </Sheet>
  )
}
