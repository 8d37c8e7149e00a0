import type { ReactNode } from "react"
import { View } from "react-native"
import { create } from "zustand"
import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { usePalette } from "@/design/palette-context"
import type { AlertRequest, Alerts } from "@/services/alerts"
import { Overlay } from "./overlay"

interface PendingAlert extends AlertRequest<string> {
  resolve: (buttonId: string | null) => void
}

const usePendingAlerts = create<{ alerts: PendingAlert[] }>(() => ({ alerts: [] }))

export const browserAlerts: Alerts = {
  showAlert: <Id extends string>(request: AlertRequest<Id>) =>
    new Promise<Id | null>((resolve) => {
      const alert: PendingAlert = { ...request, resolve: (buttonId) => resolve(buttonId as Id | null) }
      usePendingAlerts.setState(({ alerts }) => ({ alerts: [...alerts, alert] }))
    }),
}

export function AlertHost(): ReactNode {
  const palette = usePalette()
  const alert = usePendingAlerts(({ alerts }) => alerts[0])
  if (!alert) return null

  function closeAlert(buttonId: string | null): void {
    usePendingAlerts.setState(({ alerts }) => ({ alerts: alerts.slice(1) }))
    alert?.resolve(buttonId)
  }

  return (
    <Overlay
      role="alertdialog"
      label={alert.title}
      scrimColor={palette.scrim}
      style={{ top: "50%", left: "50%", transform: "translate(-50%, -50%)", width: "min(340px, 100vw - 32px)" }}
      onDismiss={() => closeAlert(null)}
    >
      <View className="gap-3 rounded-[28px] px-6 pb-3 pt-6" style={{ backgroundColor: palette.background }}>
        <AppText variant="heading">{alert.title}</AppText>
        {alert.message && <AppText tone="muted">{alert.message}</AppText>}
        <View className={alert.buttons.length > 2 ? "-mr-3 items-end" : "-mr-3 flex-row flex-wrap justify-end"}>
          {alert.buttons.map(({ id, label, style }) => (
            <Button
              key={id}
              label={label}
              variant={style === "destructive" ? style : "text"}
              onPress={() => closeAlert(id)}
            />
          ))}
        </View>
      </View>
    </Overlay>
  )
}
