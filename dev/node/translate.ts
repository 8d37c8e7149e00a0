import { existsSync } from "node:fs"
import { resolve } from "node:path"
import { parseArgs } from "node:util"
import { z } from "zod"
import { FakeTranslationEngine } from "../fakes/fake-translation-engine"
import { CommandEngine } from "./command-engine"
import { translateFile } from "./translate-file"

const USAGE = `Usage: npm run translate -- <book.epub> --target <tag> --output-directory <path>
         [--mode translation|bilingual] [--source <tag>] [--engine-command "<shell command>"]`

// npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
const pathSchema = z.string("is required").transform((path) => resolve(process.env.INIT_CWD ?? ".", path))
const languageSchema = z.string("is required").regex(/^[a-z]{2,3}(?:-[a-z\d]{2,8})*$/i, "is not a BCP-47 tag")
const argumentsSchema = z.object({
  "book.epub": pathSchema.refine(existsSync, "does not exist"),
  target: languageSchema,
  source: languageSchema.optional(),
  "output-directory": pathSchema,
  mode: z.enum(["translation", "bilingual"], "must be translation or bilingual").optional(),
  "engine-command": z.string().optional(),
})

function parseArguments(): z.infer<typeof argumentsSchema> {
  const option = { type: "string" } as const
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: { target: option, source: option, "output-directory": option, mode: option, "engine-command": option },
    })
    if (positionals.length > 1) throw new Error(`expected one book, got ${positionals.length}`)
    return argumentsSchema.parse({ ...values, "book.epub": positionals[0] })
  } catch (error) {
    const messages =
      error instanceof z.ZodError
        ? error.issues.map(({ path, message }) => `${path.join()} ${message}`)
        : [(error as Error).message]
    console.error([...messages, USAGE].join("\n"))
    process.exit(2)
  }
}

async function runCommand(): Promise<void> {
  const options = parseArguments()
  const commandEngine = options["engine-command"] ? new CommandEngine(options["engine-command"]) : null
  try {
    const report = await translateFile({
      bookPath: options["book.epub"],
      targetLang: options.target,
      sourceLang: options.source,
      modes: options.mode ? [options.mode] : ["translation", "bilingual"],
      outputDirectory: options["output-directory"],
      engine: commandEngine ?? new FakeTranslationEngine(),
    })
    console.log(JSON.stringify(report))
    process.exitCode = report.status === "translated" ? 0 : 1
  } finally {
    commandEngine?.close()
  }
}

void runCommand()
