import { useLocalSearchParams } from "expo-router"
import { renderRouter, screen } from "expo-router/testing-library"
import { Text } from "react-native"
import { redirectSystemPath } from "@/app/+native-intent"

function ImportRoute() {
  return <Text>{useLocalSearchParams().uri}</Text>
}

it.each([
  "file:///var/mobile/Documents/Inbox/L%C3%A9t%C3%A9%20%231%20100%25.epub",
  "content://com.android.externalstorage.documents/document/primary%3ADownload%2Fa+b.epub?x=1&y=2",
])("delivers %s to the import route unchanged", (uri) => {
  renderRouter({ index: () => null, import: ImportRoute }, { initialUrl: redirectSystemPath({ path: uri }) })
  expect(screen.getByText(uri)).toBeTruthy()
})

it("leaves the app's own links alone", () => {
  expect(redirectSystemPath({ path: "twinleaf://settings" })).toBe("twinleaf://settings")
})
