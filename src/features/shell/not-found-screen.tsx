import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"

/** For an unknown route, and for a route whose book no longer exists. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState icon="search-off" title={t("common.notFound.title")} message={t("common.notFound.message")}>
      <Button label={t("common.goToLibrary")} onPress={() => router.dismissTo("/")} />
    </EmptyState>
  )
}
