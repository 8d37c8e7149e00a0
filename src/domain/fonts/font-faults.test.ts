import { type FaultKind, injectFaultAtEachOperation, listStoredFiles } from "@dev/testing/fault-injection"
import { createDownloadFixture, findFont, sendPackage } from "@dev/testing/font-fixtures"
import type { TestContext } from "@dev/testing/test-context"
import { downloadFont } from "./download-font"
import { deleteFont } from "./font-storage"

/** Four faces and the licence. */
const PACKAGE_FILE_COUNT = 5

const FAULT_KINDS: FaultKind[] = ["error", "disk_full", "kill"]

async function expectDownloaded(context: TestContext, isDownloaded: boolean) {
  expect((await findFont(context, "lora")).state).toBe(isDownloaded ? "downloaded" : "not_downloaded")
  expect(listStoredFiles(context)).toHaveLength(isDownloaded ? PACKAGE_FILE_COUNT : 0)
}

test.each(FAULT_KINDS)("a download with a fault of kind %s is complete or absent after a restart", (kind) =>
  injectFaultAtEachOperation({
    kind,
    prepare: (context) => createDownloadFixture([sendPackage], context),
    run: (_, { context, font }) => downloadFont(context, font, { retryDelaysMs: [0, 0, 0] }),
    verify: async ({ error, restart }) => expectDownloaded(await restart(), error === null),
  }),
)

test.each(FAULT_KINDS)("a deletion with a fault of kind %s is complete or absent after a restart", (kind) =>
  injectFaultAtEachOperation({
    kind,
    async prepare(baseContext) {
      const { context, font } = await createDownloadFixture([sendPackage], baseContext)
      await downloadFont(context, font)
    },
    run: (context) => deleteFont(context, "lora"),
    verify: async ({ error, restart }) => expectDownloaded(await restart(), error !== null),
  }),
)
