import "@expo/metro-runtime"
import { registerRootComponent } from "expo"
import type { ReactNode } from "react"
import { Platform } from "react-native"
import { Root } from "@/root"
import { createDevServices } from "./dev-services"
import { DevMenu } from "./menu/dev-menu"
import { SamplePickerSheet } from "./menu/sample-picker"
import { PreviewFrame, PreviewHosts } from "./preview/preview-frame"

function DevRoot(): ReactNode {
  const isPreview = Platform.OS === "web"
  const root = (
    <Root createServices={createDevServices}>
      <SamplePickerSheet />
      <DevMenu />
      {isPreview && <PreviewHosts />}
    </Root>
  )
  return isPreview ? <PreviewFrame>{root}</PreviewFrame> : root
}

registerRootComponent(DevRoot)
