import { registerRootComponent } from "expo"
import { createElement, type ReactElement } from "react"
import { Root } from "@/root"
import { createDeviceServices } from "@/services/device/device-services"

function App(): ReactElement {
  return createElement(Root, { createServices: createDeviceServices })
}

registerRootComponent(App)
