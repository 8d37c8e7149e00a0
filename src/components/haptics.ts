import * as Haptics from "expo-haptics"

// A device without a haptic engine rejects, which needs no handling.

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(() => undefined)
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined)
}
