import { Alert } from "react-native"
import type { Alerts } from "../alerts"

export const deviceAlerts: Alerts = {
  showAlert: ({ title, message, buttons }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        buttons.map(({ id, label, style }) => ({ text: label, style, onPress: () => resolve(id) })),
        { cancelable: true, onDismiss: () => resolve(null) },
      )
    }),
}
