import { i18n } from "@/i18n/i18n"
import type { Services } from "@/services/services"

type AlertContext = Pick<Services, "alerts">

interface AlertText {
  title: string
  message?: string
}

interface Confirmation extends AlertText {
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

/** Resolves with false when the user cancels or dismisses the alert. */
export async function confirmAction(
  { alerts }: AlertContext,
  { confirmLabel, cancelLabel = i18n.t("common.cancel"), isDestructive = false, ...text }: Confirmation,
): Promise<boolean> {
  const buttonId = await alerts.showAlert({
    ...text,
    buttons: [
      { id: "cancel", label: cancelLabel, style: "cancel" },
      { id: "confirm", label: confirmLabel, style: isDestructive ? "destructive" : undefined },
    ],
  })
  return buttonId === "confirm"
}

export function confirmDeletion(context: AlertContext, text: AlertText): Promise<boolean> {
  return confirmAction(context, { ...text, confirmLabel: i18n.t("common.delete"), isDestructive: true })
}

/** Resolves when the user has closed the alert. */
export async function showMessage({ alerts }: AlertContext, text: AlertText): Promise<void> {
  await alerts.showAlert({ ...text, buttons: [{ id: "ok", label: i18n.t("common.ok") }] })
}
