import { spawn } from "node:child_process"
import { once } from "node:events"
import { join } from "node:path"
import { createInterface } from "node:readline"
import { build } from "esbuild"
import type { ChildMessage, ChildOptions } from "./child-main"

/** The child ends before optimized code would pay for its compilation. */
const NODE_FLAGS = ["--no-opt", "--liftoff-only"]

interface ChildResult {
  operationCount: number
  /** The segments that the child announced as stored. */
  finishedSegmentIds: string[]
}

/** Returns the script's path. A bundle starts several times as fast as its sources. */
export async function bundleChild(outputDirectory: string): Promise<string> {
  const outfile = join(outputDirectory, "child.cjs")
  // It loads its WebAssembly from its own directory.
  const sqlitePath = require.resolve("node-sqlite3-wasm")
  await build({
    entryPoints: [join(__dirname, "child-main.ts")],
    outfile,
    bundle: true,
    platform: "node",
    alias: { "node-sqlite3-wasm": sqlitePath },
    external: [sqlitePath],
  })
  return outfile
}

/** Runs a task in a child process, and ends that with SIGKILL at `killIndex`, or else after the task. */
export async function runChildUntilKilled(scriptPath: string, options: ChildOptions): Promise<ChildResult> {
  const child = spawn(process.execPath, [...NODE_FLAGS, scriptPath, JSON.stringify(options)], {
    stdio: ["ignore", "pipe", "inherit"],
  })
  const exit = once(child, "close")
  const result: ChildResult = { operationCount: 0, finishedSegmentIds: [] }
  for await (const line of createInterface({ input: child.stdout })) {
    const message = JSON.parse(line) as ChildMessage
    if (message.type === "segmentsChanged") {
      result.finishedSegmentIds.push(...message.segmentIds)
    } else {
      child.kill("SIGKILL")
      result.operationCount = message.operationCount
    }
  }
  const [exitCode, signal] = await exit
  if (signal !== "SIGKILL") throw new Error(`the child exited with code ${exitCode} at killIndex ${options.killIndex}`)
  return result
}
