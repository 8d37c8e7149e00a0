import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { AppState as NativeAppState } from "react-native"
import type { AppState } from "../app-state"

function isForeground(): boolean {
  return NativeAppState.currentState !== "background"
}

export const deviceAppState: AppState = {
  isForeground,

  onForegroundChange(listener) {
    let wasForeground = isForeground()
    const subscription = NativeAppState.addEventListener("change", () => {
      if (isForeground() === wasForeground) return
      wasForeground = isForeground()
      listener(wasForeground)
    })
    return () => subscription.remove()
  },

  setKeepAwake(tag, isActive) {
    const request = isActive ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)
    // Android rejects while it has no activity, and then there is no screen to keep on.
    request.catch(() => undefined)
  },
}
