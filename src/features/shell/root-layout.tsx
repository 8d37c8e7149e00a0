import { Stack, type Theme, ThemeProvider } from "expo-router"
import { StatusBar } from "expo-status-bar"
import type { ReactNode } from "react"
import { ToastHost } from "@/components/toast"
import { usePalette } from "@/design/palette-context"
import type { Palette } from "@/design/palettes"

function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.isDark,
    fonts: {
      regular: { fontFamily: "System", fontWeight: "400" },
      medium: { fontFamily: "System", fontWeight: "500" },
      bold: { fontFamily: "System", fontWeight: "600" },
      heavy: { fontFamily: "System", fontWeight: "700" },
    },
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.danger,
    },
  }
}

/** Each screen sets its own title and header actions with `Stack.Screen`. */
export function RootLayout(): ReactNode {
  const palette = usePalette()
  return (
    <ThemeProvider value={createNavigationTheme(palette)}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          title: "",
          headerShadowVisible: false,
          headerBackButtonDisplayMode: "minimal",
          headerTintColor: palette.text,
          headerTitleStyle: { fontWeight: "600" },
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen
          name="book/[bookId]/read"
          options={{ headerShown: false, gestureEnabled: false, animation: "fade" }}
        />
        <Stack.Screen name="book/[bookId]/export" options={{ presentation: "modal" }} />
        <Stack.Screen name="paywall" options={{ presentation: "modal", headerShown: false }} />
      </Stack>
      <ToastHost />
    </ThemeProvider>
  )
}
