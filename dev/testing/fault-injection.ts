import fs from "node:fs"
import { join, relative } from "node:path"
import { createDatabase, type SqlConnection } from "@/services/database"
import { openNodeConnection } from "../node/node-database"
import { NodeFileStorage } from "../node/node-file-storage"
import { interceptOperations } from "./intercept-operations"
import { createTemporaryDirectory, createTestContext, restartTestContext, type TestContext } from "./test-context"

/** "error" and "disk_full" fail one operation. "kill" also fails every later one, as if the process had ended. */
export type FaultKind = "error" | "disk_full" | "kill"

class FaultInjector {
  hasFired = false
  private remainingCount = Number.POSITIVE_INFINITY

  constructor(private readonly kind: FaultKind) {}

  arm(operationIndex: number): void {
    this.remainingCount = operationIndex
  }

  disarm(): void {
    this.remainingCount = Number.POSITIVE_INFINITY
  }

  wrapMethods<Target extends object>(target: Target): Target {
    return interceptOperations(target, async (name, runOperation) => {
      const fault = this.takeFault()
      // A file descriptor is released even when closing it reports an error.
      if (fault && name !== "close") throw fault
      const result = await runOperation()
      if (fault) throw fault
      return result
    })
  }

  private takeFault(): Error | null {
    const isDue = this.remainingCount === 0 || (this.kind === "kill" && this.remainingCount < 0)
    this.remainingCount--
    if (!isDue) return null
    this.hasFired = true
    return new Error(this.kind === "disk_full" ? "ENOSPC: no space left on device" : "EIO: injected fault")
  }
}

interface FaultScenario<State> {
  kind: FaultKind
  /** Runs without faults, on a fresh context. */
  prepare: (context: TestContext) => Promise<State>
  run: (context: TestContext, state: State) => Promise<unknown>
  /** Runs without faults. `error` is what `run` rejected with, or null. `restart` simulates a relaunch. */
  verify: (result: {
    context: TestContext
    state: State
    error: unknown
    restart: () => Promise<TestContext>
  }) => Promise<void>
}

/** Returns false when `run` has no operation at `operationIndex`. */
async function runWithFault<State>(scenario: FaultScenario<State>, operationIndex: number): Promise<boolean> {
  const injector = new FaultInjector(scenario.kind)
  const connection: SqlConnection = openNodeConnection()
  const context = await createTestContext({
    database: createDatabase(injector.wrapMethods(connection)),
    fileStorage: injector.wrapMethods(new NodeFileStorage(createTemporaryDirectory())),
  })
  const state = await scenario.prepare(context)

  injector.arm(operationIndex)
  const error = await scenario.run(context, state).then(
    () => null,
    (reason: unknown) => reason,
  )
  injector.disarm()
  // SQLite discards the open transaction of a process that ends.
  if (scenario.kind === "kill") await connection.executeScript("ROLLBACK").catch(() => undefined)

  await scenario.verify({ context, state, error, restart: () => restartTestContext(context) })
  return injector.hasFired
}

/** Runs `scenario` once per file and database operation of its `run`, with a fault there, and last without one. */
export async function injectFaultAtEachOperation<State>(scenario: FaultScenario<State>): Promise<void> {
  let operationIndex = 0
  while (await runWithFault(scenario, operationIndex)) operationIndex++
  expect(operationIndex).toBeGreaterThan(0)
}

/** Every stored file's path, sorted. */
export function listStoredFiles({ fileStorage: { rootDirectory } }: TestContext): string[] {
  return fs
    .readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(rootDirectory, join(entry.parentPath, entry.name)))
    .sort()
}
