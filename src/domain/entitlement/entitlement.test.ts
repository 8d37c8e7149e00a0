import { FakeBilling } from "@dev/fakes/fake-billing"
import { createTestContext, listRecordedEvents, restartTestContext, setPro } from "@dev/testing/test-context"
import {
  buyPro,
  getEntitlement,
  loadProduct,
  PRODUCT_TIMEOUT_MS,
  refreshEntitlement,
  restorePro,
  TRANSACTION_TIMEOUT_MS,
} from "./entitlement"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function readIsPro(context) {
  await jest.advanceTimersByTimeAsync(0)
  return (await getEntitlement(context)).isPro
}

test("stores the transaction of a purchase", async () => {
  const context = await createTestContext()

  expect(await buyPro(context)).toBe("success")

  expect(await getEntitlement(context)).toEqual({
    isPro: true,
    transactionId: "fake-transaction",
    verifiedAt: new Date().toISOString(),
  })
})

test("records a purchase as an anonymous event", async () => {
  jest.useRealTimers()
  const context = await createTestContext()

  await buyPro(context)

  expect(await listRecordedEvents(context)).toEqual([{ name: "pro_purchased" }])
})

test.each(["cancelled", "pending", "error"])("does not unlock Pro when the outcome is %s", async (purchaseOutcome) => {
  const context = await createTestContext({ billing: new FakeBilling({ purchaseOutcome }) })

  expect(await buyPro(context)).toBe(purchaseOutcome)

  expect(await readIsPro(context)).toBe(false)
})

test("unlocks Pro when a pending purchase is approved", async () => {
  const context = await createTestContext({ billing: new FakeBilling({ purchaseOutcome: "pending" }) })
  await buyPro(context)

  context.billing.configure({ isOwned: true })

  expect(await readIsPro(context)).toBe(true)
})

test("restores Pro on a second device under the same store account", async () => {
  const billing = new FakeBilling()
  await buyPro(await createTestContext({ billing }))
  billing.configure({ isReachable: false })
  const secondDevice = await createTestContext({ billing })
  expect(await readIsPro(secondDevice)).toBe(false)
  billing.configure({ isReachable: true })

  expect(await restorePro(secondDevice)).toBe("success")

  expect(await readIsPro(secondDevice)).toBe(true)
})

test("reports nothing to restore for an account without Pro", async () => {
  expect(await restorePro(await createTestContext())).toBe("nothing_to_restore")
})

test("removes Pro at launch after a refund while the app was closed", async () => {
  const context = await createTestContext()
  await setPro(context, true)
  context.stop()
  context.billing.configure({ isOwned: false })

  expect(await readIsPro(await restartTestContext(context))).toBe(false)
})

test("keeps Pro while the store is unreachable, and applies a refund on the next foreground entry", async () => {
  const context = await createTestContext()
  await setPro(context, true)
  context.appState.configure({ isForeground: false })
  context.billing.configure({ isReachable: false, isOwned: false })
  expect(await readIsPro(context)).toBe(true)

  context.billing.configure({ isReachable: true })
  context.appState.configure({ isForeground: true })

  expect(await readIsPro(context)).toBe(false)
})

test("ignores a not_owned answer that was requested before the purchase", async () => {
  const context = await createTestContext()
  jest
    .spyOn(context.billing, "getCurrentEntitlement")
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, { state: "not_owned" })))
  const check = refreshEntitlement(context)

  await buyPro(context)
  await jest.advanceTimersByTimeAsync(1000)
  await check

  expect(await readIsPro(context)).toBe(true)
})

test("rejects loadProduct after PRODUCT_TIMEOUT_MS", async () => {
  const billing = new FakeBilling({ delayMs: PRODUCT_TIMEOUT_MS * 2 })
  const result = loadProduct({ billing }).catch((error) => error)

  await jest.advanceTimersByTimeAsync(PRODUCT_TIMEOUT_MS)

  expect((await result).message).toContain("PRODUCT_TIMEOUT_MS")
})

test.each([buyPro, restorePro])("%p reports a timeout as an error, and honours a later success", async (transact) => {
  const context = await createTestContext()
  context.billing.configure({ delayMs: TRANSACTION_TIMEOUT_MS * 2, restoreOutcome: "success" })

  const outcome = transact(context)
  await jest.advanceTimersByTimeAsync(TRANSACTION_TIMEOUT_MS)
  expect(await outcome).toBe("error")

  await jest.advanceTimersByTimeAsync(TRANSACTION_TIMEOUT_MS)
  expect(await readIsPro(context)).toBe(true)
})
