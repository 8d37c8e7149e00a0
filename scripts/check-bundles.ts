import assert from "node:assert/strict"
import { execFileSync } from "node:child_process"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

const OUTPUT_DIRECTORY = ".cache/release-bundles"
const PLATFORMS = ["ios", "android"]

/** The bundle's modules, as paths relative to the repository root. */
function listBundledModules(platform: string): string[] {
  const bundleDirectory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform)
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(readFileSync(join(bundleDirectory, fileName), "utf8")) as { sources: string[] }
      return sourceMap.sources
    })
    .map((source) => source.replace(`${process.cwd()}/`, "").replace(/^\//, ""))
}

// The Hermes compiler has no build for Linux on Arm, and bytecode does not change which modules are bundled.
execFileSync(
  "npx",
  [
    ...["--no", "expo", "export", "--source-maps", "--no-bytecode", "--output-dir", OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  ],
  { stdio: "inherit", env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" } },
)

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform)
  // Also proves that the paths have the form that the next assertion relies on.
  assert(modules.includes("src/services/device/device-services.ts"), `The ${platform} bundle lacks the device services`)
  const devModules = modules.filter((path) => path.startsWith("dev/"))
  assert(devModules.length === 0, `The ${platform} bundle contains ${devModules.join(", ")}`)
  console.log(`The ${platform} bundle has ${modules.length} modules, none from dev/.`)
}
