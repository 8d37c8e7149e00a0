import { spawn } from "node:child_process"
import { expect, type Page } from "@playwright/test"

/** The little that the page harness needs from a browser engine. */
export interface PageDriver {
  /** Loads a document with one iframe, in which `evaluate` then runs. */
  openFrame(url: string): Promise<void>
  evaluate<Result, Argument>(script: (argument: Argument) => Result, argument?: Argument): Promise<Result>
  close(): Promise<void>
}

export function createChromiumDriver(page: Page): PageDriver {
  return {
    openFrame: async (url) => void (await page.goto(url)),
    evaluate: (script, argument) =>
      (page.frames()[1] ?? page.mainFrame()).evaluate(`(${String(script)})(${JSON.stringify(argument)})`),
    close: () => Promise.resolve(),
  }
}

/** WebKitGTK through W3C WebDriver. It needs a display, such as that of `xvfb-run`. */
export async function createWebKitDriver(port: number): Promise<PageDriver> {
  const server = spawn("WebKitWebDriver", [`--port=${port}`, "--host=127.0.0.1"], { stdio: "ignore" })

  async function sendCommand<Value>(path: string, body?: object, method = "POST"): Promise<Value> {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: body && JSON.stringify(body) })
    const { value } = (await response.json()) as { value: Value }
    if (!response.ok) throw new Error(`WebDriver command ${path} failed: ${JSON.stringify(value)}`)
    return value
  }

  await expect(() => sendCommand("/status", undefined, "GET")).toPass({ timeout: 15_000 })
  const { sessionId } = await sendCommand<{ sessionId: string }>("/session", { capabilities: {} })
  const sessionPath = `/session/${sessionId}`
  return {
    async openFrame(url) {
      await sendCommand(`${sessionPath}/url`, { url })
      await sendCommand(`${sessionPath}/frame`, { id: 0 })
    },
    evaluate: (script, argument) =>
      sendCommand(`${sessionPath}/execute/sync`, {
        script: `return (${String(script)})(arguments[0])`,
        args: [argument ?? null],
      }),
    async close() {
      await sendCommand(sessionPath, undefined, "DELETE").finally(() => server.kill())
    },
  }
}
