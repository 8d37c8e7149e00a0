import { spawn } from "node:child_process"
import { createInterface } from "node:readline"
import { z } from "zod"
import { EngineError, type LanguagePairStatus } from "@/services/translation-engine"
import { FakeTranslationEngine } from "../fakes/fake-translation-engine"

const responseSchema = z.array(z.string())

/** Translates through a process that maps one JSON array of strings per line. Every language pair is installed. */
export class CommandEngine extends FakeTranslationEngine {
  private readonly process
  private readonly responseLines

  constructor(command: string) {
    super()
    this.process = spawn(command, { shell: true, stdio: ["pipe", "pipe", "inherit"] })
    // A process that has exited is reported by the missing response.
    this.process.stdin.on("error", () => undefined)
    this.responseLines = createInterface({ input: this.process.stdout })[Symbol.asyncIterator]()
  }

  override async isPairSupported(): Promise<boolean> {
    return true
  }

  override async getStatus(): Promise<LanguagePairStatus> {
    return "installed"
  }

  override async translateBatch(texts: string[]): Promise<string[]> {
    this.process.stdin.write(`${JSON.stringify(texts)}\n`)
    const line = await this.responseLines.next()
    if (line.done) throw new EngineError("engine_failure", "--engine-command exited without a response")
    return responseSchema.parse(JSON.parse(line.value))
  }

  close(): void {
    this.process.stdin.end()
  }
}
