import { existsSync, readFileSync, writeFileSync } from "node:fs"

/** With `--check` on the command line, fails when the file is stale instead of writing it. */
export function writeGeneratedFile(path: string, content: string): void {
  if (!process.argv.includes("--check")) {
    writeFileSync(path, content)
  } else if (!existsSync(path) || readFileSync(path, "utf8") !== content) {
    console.error(`${path} is stale; run "npm run generate"`)
    process.exitCode = 1
  }
}
