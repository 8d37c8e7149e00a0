// Lists the packages that the app's production dependencies reach, with their licence texts.
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { writeGeneratedFile } from "./write-generated-file"

interface LockedPackage {
  license?: string
  dependencies?: Record<string, string>
}

/** Dependencies of Expo, React Native and NativeWind that run only on the build machine. */
const BUILD_TOOL_PATTERN = new RegExp(
  [
    "^@types/",
    "^@babel/(?!runtime$)",
    "babel-(plugin|preset)",
    "^@expo/(cli|config|config-plugins|config-types|env|fingerprint|image-utils|local-build-cache-provider|plist)$",
    "^@expo/(metro|metro-config|prebuild-config|schema-utils)$",
    "^@react-native/(codegen|community-cli-plugin|gradle-plugin)$",
    "^(expo-modules-autolinking|expo-dev-.*|hermes-compiler|metro-source-map|react-devtools-core|yargs|commander)$",
    "^(@testing-library|@jest)/",
  ].join("|"),
)

const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8")) as {
  packages: Record<string, LockedPackage>
}

/** Node's resolution: the nearest node_modules directory that holds `name`. */
function resolvePackagePath(name: string, parentPath: string): string {
  const path = `${parentPath && `${parentPath}/`}node_modules/${name}`
  if (path in packages || parentPath === "") return path
  return resolvePackagePath(name, parentPath.slice(0, Math.max(0, parentPath.lastIndexOf("/node_modules/"))))
}

function collectPackagePaths(parentPath: string, pathsByName: Map<string, string>): Map<string, string> {
  for (const name of Object.keys(packages[parentPath]?.dependencies ?? {})) {
    if (pathsByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue
    const path = resolvePackagePath(name, parentPath)
    collectPackagePaths(path, pathsByName.set(name, path))
  }
  return pathsByName
}

/** Joins hard-wrapped lines, which would wrap twice on a phone. */
function readLicenseText(packagePath: string): string | null {
  const fileName = readdirSync(packagePath)
    .sort()
    .find((name) => /^(licen[cs]e|copying)(\.|-|$)/i.test(name))
  if (!fileName) return null
  const paragraphs = readFileSync(join(packagePath, fileName), "utf8").split(/\n\s*\n/)
  return paragraphs
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n")
    .trim()
}

const notices = [...collectPackagePaths("", new Map())]
  .sort(([firstName], [secondName]) => (firstName.replace("@", "") < secondName.replace("@", "") ? -1 : 1))
  .map(([name, path]) => ({ name, license: packages[path]?.license ?? null, text: readLicenseText(path) }))

writeGeneratedFile(
  "src/features/settings/licenses.generated.json",
  `[\n${notices.map((notice) => JSON.stringify(notice)).join(",\n")}\n]\n`,
)
