import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { IconButton } from "@/components/icon-button"
import { Touchable } from "@/components/touchable"
import { getHitMatch } from "@/domain/search/excerpts"
import { useControlStyle } from "@/features/reader/chrome/round-button"
import { useReaderSession, useReaderSheet } from "@/features/reader/reader-context"
import { type HitCursor, useTools } from "./tool-context"

/** The returned function turns to the cursor's hit and highlights it. Null ends stepping through the hits. */
export function useShowHit(): (hitCursor: HitCursor | null) => void {
  const session = useReaderSession()
  const { store, readAloud } = useTools()
  return (hitCursor) => {
    const hit = hitCursor?.hits[hitCursor.index]
    if (hit) {
      const { spineIndex, segmentOrder, side } = hit.passage
      readAloud.player.stop()
      session.goToLocation({ spineIndex, segmentOrder, characterOffset: 0 })
      session.setHighlight({ spineIndex, segmentOrder, side, match: getHitMatch(hit) })
    } else if (store.getState().hitCursor) {
      session.setHighlight(null)
    }
    store.setState({ hitCursor })
  }
}

/** Steps through the search hits without reopening the list. */
export function SearchBar({ hitCursor: { hits, index } }: { hitCursor: HitCursor }): ReactNode {
  const { t } = useTranslation()
  const session = useReaderSession()
  const showHit = useShowHit()
  const { open } = useReaderSheet("search")

  // The hits belong to one mode, and going back to the reading position ends the search.
  useEffect(
    () =>
      session.store.subscribe((state, previous) => {
        if (state.mode !== previous.mode || (previous.returnLocation && !state.returnLocation)) showHit(null)
      }),
    [session, showHit],
  )

  return (
    <View className="flex-row items-center self-center px-1" style={useControlStyle()}>
      <IconButton
        icon="chevron-left"
        label={t("tools.search.previous")}
        isDisabled={index === 0}
        onPress={() => showHit({ hits, index: index - 1 })}
      />
      <Touchable className="h-11 flex-row items-center gap-1.5 rounded-full px-2" onPress={open}>
        <Icon name="search" size={18} tone="accent" />
        <AppText variant="small" weight="600" maxFontSizeMultiplier={1.3} style={{ fontVariant: ["tabular-nums"] }}>
          {t("tools.search.position", { position: index + 1, total: hits.length })}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t("tools.search.next")}
        isDisabled={index === hits.length - 1}
        onPress={() => showHit({ hits, index: index + 1 })}
      />
      <IconButton icon="close" label={t("tools.search.end")} onPress={() => showHit(null)} />
    </View>
  )
}
