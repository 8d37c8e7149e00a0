import { TextDecoder } from "node:util"
import "react-native-gesture-handler/jestSetup"

// @exodus/bytes rejects the UTF-8-only TextDecoder that jest-expo installs.
globalThis.TextDecoder = TextDecoder
