import { router } from "expo-router"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"

export function LeaveButton({ variant = "text" }: { variant?: "filled" | "text" }): ReactNode {
  const { t } = useTranslation()
  return <Button variant={variant} label={t("common.goToLibrary")} onPress={() => router.dismissTo("/")} />
}
