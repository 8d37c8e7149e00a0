import type { ExpoConfig } from "expo/config"

const config: ExpoConfig = {
  name: "Twinleaf",
  slug: "twinleaf",
  scheme: "twinleaf",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  plugins: ["expo-router"],
  experiments: { reactCompiler: true },
}

export default config
