import "tsx/cjs"
import type { ExpoConfig } from "expo/config"
import rootConfig from "../app.config"

const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = rootConfig

// Native settings stay in the root config, from which the development build is made.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
}

export default config
