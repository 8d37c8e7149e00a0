import "./design/global.css"
import { ExpoRoot } from "expo-router"
import * as SplashScreen from "expo-splash-screen"
import { type ReactNode, useEffect, useState } from "react"
import { I18nextProvider } from "react-i18next"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { LoadError } from "@/components/load-error"
import { PaletteProvider, useSystemPalette } from "@/design/palette-context"
import { ApplicationProvider } from "@/features/shell/application-provider"
import { type Application, startApplication } from "@/features/shell/start-application"
import { i18n } from "@/i18n/i18n"
import type { Services } from "@/services/services"

void SplashScreen.preventAutoHideAsync()

/** A constant element: ExpoRoot remounts every screen whenever it renders again. */
const routes = <ExpoRoot context={require.context("./app", true, /\.tsx?$/)} />

/** Android can recreate the activity, and so mount Root again, while the JavaScript runtime and its jobs live on. */
let startup: Promise<Application> | null = null

interface RootProps {
  createServices: () => Promise<Services>
  /** Rendered beside the screens, with access to the runtime. */
  children?: ReactNode
}

export function Root({ createServices, children }: RootProps): ReactNode {
  const palette = useSystemPalette()
  const [application, setApplication] = useState<Application | "starting" | "failed">("starting")

  useEffect(() => {
    if (application !== "starting") return SplashScreen.hide()
    startup ??= createServices().then(startApplication)
    startup.then(setApplication, (error: unknown) => {
      console.error("Startup failed", error)
      startup = null
      setApplication("failed")
    })
  }, [application, createServices])

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <PaletteProvider palette={palette}>
        {application === "failed" && (
          <I18nextProvider i18n={i18n}>
            <LoadError onRetry={() => setApplication("starting")} />
          </I18nextProvider>
        )}
        {typeof application === "object" && (
          <ApplicationProvider application={application}>
            {routes}
            {children}
          </ApplicationProvider>
        )}
      </PaletteProvider>
    </GestureHandlerRootView>
  )
}
