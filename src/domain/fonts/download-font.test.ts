import { basename } from "node:path"
import { listStoredFiles } from "@dev/testing/fault-injection"
import { createDownloadFixture, findFont, PACKAGE_BYTES, type Responder, sendPackage } from "@dev/testing/font-fixtures"
import { createTestContext, setPro } from "@dev/testing/test-context"
import { ProRequiredError } from "../entitlement/pro-rules"
import { downloadFont } from "./download-font"

const WITHOUT_DELAYS = { retryDelaysMs: [0, 0, 0] }

const sendServerError: Responder = (response) => response.writeHead(500).end()
const sendLoginPage: Responder = (response) => response.end("<html>Sign in to this Wi-Fi network</html>")
const sendHalfAndStall: Responder = (response) => response.write(PACKAGE_BYTES.subarray(0, 50_000))
const sendHalfAndDisconnect: Responder = (response) =>
  response.write(PACKAGE_BYTES.subarray(0, 50_000), () => response.destroy())

test("stores the faces and the licence, and no other file", async () => {
  const { context, font } = await createDownloadFixture()

  await downloadFont(context, font)

  const fileNames = listStoredFiles(context).map((path) => basename(path))
  expect(fileNames).toEqual(["LICENSE.txt", "bold-italic.woff", "bold.woff", "italic.woff", "regular.woff"])
})

test("sets state to downloaded and emits fontsChanged", async () => {
  const { context, font } = await createDownloadFixture()
  const listener = jest.fn()
  context.events.subscribe(listener)

  await downloadFont(context, font)

  expect(await findFont(context, "lora")).toMatchObject({ state: "downloaded", sizeBytes: PACKAGE_BYTES.length })
  expect(listener).toHaveBeenCalledWith({ type: "fontsChanged" })
})

test("reports progress from 0 to 1", async () => {
  const { context, font } = await createDownloadFixture()
  const values: number[] = []

  await downloadFont(context, font, { onProgress: (progress) => values.push(progress) })

  expect([values[0], values.at(-1)]).toEqual([0, 1])
})

test("succeeds on the third retry", async () => {
  const { context, font } = await createDownloadFixture([
    sendServerError,
    sendServerError,
    sendServerError,
    sendPackage,
  ])

  expect(await downloadFont(context, font, WITHOUT_DELAYS)).toBe("downloaded")
})

test("fails after three retries by default", async () => {
  const { context, font, requestedUrls } = await createDownloadFixture([sendServerError])

  await expect(downloadFont(context, font)).rejects.toMatchObject({ code: "download_failed" })

  expect(requestedUrls).toHaveLength(4)
})

test.each([
  ["a server error", sendServerError],
  ["a body with another checksum", sendLoginPage],
  ["a closed connection", sendHalfAndDisconnect],
  ["a stalled connection", sendHalfAndStall],
])("leaves no file and no row after %s", async (_description, responder) => {
  const { context, font } = await createDownloadFixture([responder])

  const download = downloadFont(context, font, { ...WITHOUT_DELAYS, stallTimeoutMs: 100 })

  await expect(download).rejects.toMatchObject({ code: "download_failed" })
  expect(listStoredFiles(context)).toEqual([])
  expect((await findFont(context, "lora")).state).toBe("not_downloaded")
})

test("cancels without a retry and leaves no file", async () => {
  const { context, font, requestedUrls } = await createDownloadFixture([sendHalfAndStall])
  const controller = new AbortController()
  const onProgress = (progress: number) => progress > 0 && controller.abort()

  expect(await downloadFont(context, font, { signal: controller.signal, onProgress })).toBe("cancelled")

  expect(requestedUrls).toHaveLength(1)
  expect(listStoredFiles(context)).toEqual([])
})

test("reports insufficient_storage without a retry when the disk is full", async () => {
  const { context, font, requestedUrls } = await createDownloadFixture()
  context.fileStorage.writeFile = () => Promise.reject(new Error("ENOSPC: no space left on device"))

  await expect(downloadFont(context, font)).rejects.toMatchObject({ code: "insufficient_storage" })

  expect(requestedUrls).toHaveLength(1)
})

test("rejects a free user before any request", async () => {
  const { context, font, requestedUrls } = await createDownloadFixture()
  await setPro(context, false)

  await expect(downloadFont(context, font)).rejects.toThrow(ProRequiredError)

  expect(requestedUrls).toEqual([])
})

test("reports no_font_host when fontBaseUrl is null", async () => {
  const context = await createTestContext()
  await setPro(context, true)

  await expect(downloadFont(context, await findFont(context, "lora"))).rejects.toMatchObject({ code: "no_font_host" })
})
