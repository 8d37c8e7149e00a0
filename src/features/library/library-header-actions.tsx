import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/icon"
import { IconButton } from "@/components/icon-button"
import type { MenuAction } from "@/services/menu"
import { usePreferences, useUpdatePreferences } from "@/store/preference-store"
import { useRuntime } from "@/store/runtime-context"

const SORT_ORDERS = ["recent", "title", "author"] as const

function ViewMenu(): ReactNode {
  const { t } = useTranslation()
  const { Menu } = useRuntime()
  const updatePreferences = useUpdatePreferences()
  const selectedSort = usePreferences((preferences) => preferences.librarySort)
  const otherLayout = usePreferences((preferences) => (preferences.libraryLayout === "grid" ? "list" : "grid"))

  const actions: MenuAction[] = [
    {
      id: "layout",
      title: t(`library.view.${otherLayout}`),
      onSelect: () => updatePreferences({ libraryLayout: otherLayout }),
    },
    ...SORT_ORDERS.map((librarySort) => ({
      id: librarySort,
      title: t(`library.view.${librarySort}`),
      isChecked: librarySort === selectedSort,
      onSelect: () => updatePreferences({ librarySort }),
    })),
  ]
  return (
    <Menu trigger="press" actions={actions} accessibilityLabel={t("library.view.label")}>
      <View className="h-11 w-11 items-center justify-center">
        <Icon name="tune" />
      </View>
    </Menu>
  )
}

interface LibraryHeaderActionsProps {
  isSearching: boolean
  onToggleSearch: () => void
  onImport: () => void
}

export function LibraryHeaderActions({ isSearching, onToggleSearch, onImport }: LibraryHeaderActionsProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={isSearching ? "search-off" : "search"}
        label={t(isSearching ? "library.search.close" : "library.search.label")}
        onPress={onToggleSearch}
      />
      <ViewMenu />
      <IconButton icon="add-circle" tone="accent" label={t("library.import.action")} onPress={onImport} />
    </View>
  )
}
