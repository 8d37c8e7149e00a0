import assert from "node:assert/strict"
import { execFileSync } from "node:child_process"
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs"
import { tmpdir } from "node:os"
import { extname, join, resolve } from "node:path"
import kotlin from "@ast-grep/lang-kotlin"
import swift from "@ast-grep/lang-swift"
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi"

type NativePlatform = "apple" | "android"
type ModuleConfig = Partial<Record<NativePlatform, { modules: string[] }>>

const MODULES_DIRECTORY = "modules"
const LANGUAGES_BY_EXTENSION: Record<string, string> = { ".swift": "swift", ".kt": "kotlin" }

function runTool(commandArguments: string[], workingDirectory = "."): string {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1" }
  return execFileSync("npx", ["--no", ...commandArguments], { cwd: workingDirectory, env, encoding: "utf8" })
}

function listNodes(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(listNodes)]
}

/** The parser marks unexpected tokens as ERROR, and inserts an empty node for a missing one. */
function isInvalidNode(node: SgNode): boolean {
  return node.kind() === "ERROR" || node.text() === ""
}

function checkSyntax(): void {
  registerDynamicLanguage({ swift, kotlin })
  for (const path of readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: "utf8" })) {
    const language = LANGUAGES_BY_EXTENSION[extname(path)]
    if (!language || path.includes("/build/")) continue
    const root = parse(language, readFileSync(join(MODULES_DIRECTORY, path), "utf8")).root()
    const invalidNode = listNodes(root).find(isInvalidNode)
    assert(!invalidNode, `Syntax error in ${path} at line ${(invalidNode?.range().start.line ?? 0) + 1}`)
  }
}

function checkAutolinking(platform: NativePlatform): void {
  const resolution = runTool(["expo-modules-autolinking", "resolve", "--platform", platform, "--json"])
  for (const moduleName of readdirSync(MODULES_DIRECTORY)) {
    const configPath = join(MODULES_DIRECTORY, moduleName, "expo-module.config.json")
    const config = JSON.parse(readFileSync(configPath, "utf8")) as ModuleConfig
    for (const className of config[platform]?.modules ?? []) {
      assert(resolution.includes(`"${className}"`), `Autolinking for ${platform} does not find ${className}`)
    }
  }
}

function checkFileContents(path: string, expectedTexts: string[]): void {
  const content = readFileSync(path, "utf8")
  for (const text of expectedTexts) assert(content.includes(text), `${path} does not contain ${text}`)
}

/** Runs on a copy, because prebuild edits package.json and would replace a developer's native projects. */
function checkPrebuild(): void {
  const projectDirectory = mkdtempSync(join(tmpdir(), "twinleaf-prebuild-"))
  try {
    for (const path of ["package.json", "app.config.ts", "assets/icons", MODULES_DIRECTORY]) {
      cpSync(path, join(projectDirectory, path), { recursive: true })
    }
    symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"))
    runTool(["expo", "prebuild", "--no-install"], projectDirectory)

    checkFileContents(join(projectDirectory, "ios/Twinleaf/Info.plist"), [
      "org.idpf.epub-container",
      "UIApplicationSceneManifest",
      "UIInterfaceOrientationLandscapeLeft",
    ])
    // CocoaPods skips a module whose minimum version exceeds this one, with only a warning.
    checkFileContents(join(projectDirectory, "ios/Podfile.properties.json"), ['"ios.deploymentTarget": "18.0"'])
    checkFileContents(join(projectDirectory, "android/app/src/main/AndroidManifest.xml"), [
      "application/epub+zip",
      'android:allowBackup="false"',
    ])
  } finally {
    rmSync(projectDirectory, { recursive: true })
  }
}

checkSyntax()
checkAutolinking("apple")
checkAutolinking("android")
checkPrebuild()
console.log("Swift and Kotlin syntax, autolinking and prebuild passed.")
