import { createServer } from "node:http"
import { buildEpub } from "@dev/testing/build-epub"
import { expect } from "@playwright/test"
import { test } from "./support/harness-fixture"

test("runs no script and makes no request, even for markup that import did not remove", async ({ reader }) => {
  let connectionCount = 0
  const server = createServer((_request, response) => response.end()).on("connection", () => connectionCount++)
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve))
  const url = `http://127.0.0.1:${server.address().port}/`
  const activeMarkup = `<script>window.hasRun = true</script><script src="${url}"></script>
    <img src="missing.png" onerror="window.hasRun = true"/><img src="${url}"/><iframe src="${url}"></iframe>
    <link rel="stylesheet" href="${url}"/><link rel="preconnect" href="${url}"/><style>@import "${url}";</style>
    <meta http-equiv="refresh" content="0;url=${url}"/><object data="${url}"></object>
    <a id="link" href="javascript:window.hasRun = true">1</a>`

  await reader.open(await buildEpub())
  await reader.runtime.database.runStatement("UPDATE chapter_parts SET html = html || ?", [activeMarkup])
  await reader.restart()
  await reader.driver.evaluate(() => document.querySelector(".part").shadowRoot.getElementById("link").click())
  await reader.configure({ fontSize: 20 })
  server.close()

  expect(await reader.driver.evaluate(() => "hasRun" in window)).toBe(false)
  expect(connectionCount).toBe(0)
  expect((await reader.readVisibleText()).text).toContain("Letrain")
})
