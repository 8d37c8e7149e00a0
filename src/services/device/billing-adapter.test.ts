import { createBillingAdapter, STORE_TIMEOUT_MS } from "./billing-adapter"

const SUCCESS = { outcome: "success", transactionId: "42" }

const createPurchases = (...states) => states.map((state) => ({ transactionId: "42", state, isAcknowledged: false }))
const createQuery =
  (isAuthoritative, ...states) =>
  async () => ({ purchases: createPurchases(...states), isAuthoritative })
const createRejection = (code) => () => Promise.reject(Object.assign(new Error("native failure"), { code }))

describe("getCurrentEntitlement", () => {
  it.each([
    [["purchased"], false, "owned"],
    [["revoked", "purchased"], false, "owned"],
    [["revoked"], false, "not_owned"],
    [[], true, "not_owned"],
    [["pending"], true, "not_owned"],
    [[], false, "unknown"],
    [["unverified"], true, "unknown"],
  ])("maps %j with isAuthoritative %s to %s", async (states, isAuthoritative, expectedState) => {
    const billing = createBillingAdapter({ queryPurchases: createQuery(isAuthoritative, ...states) })
    expect((await billing.getCurrentEntitlement()).state).toBe(expectedState)
  })

  it("is unknown when the store fails", async () => {
    const billing = createBillingAdapter({ queryPurchases: createRejection("ERR_BILLING_FAILED") })
    expect(await billing.getCurrentEntitlement()).toEqual({ state: "unknown" })
  })

  it("is unknown when the store does not answer", async () => {
    jest.useFakeTimers()
    const entitlement = createBillingAdapter({ queryPurchases: () => new Promise(() => {}) }).getCurrentEntitlement()
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS)
    expect(await entitlement).toEqual({ state: "unknown" })
  })
})

describe("buyProduct", () => {
  it.each([
    ["purchased", SUCCESS],
    ["pending", { outcome: "pending" }],
    ["unverified", { outcome: "error" }],
  ])("maps a %s purchase to %j", async (state, expected) => {
    const billing = createBillingAdapter({ purchaseProduct: async () => createPurchases(state) })
    expect(await billing.buyProduct()).toEqual(expected)
  })

  it.each([
    ["ERR_CANCELLED", { outcome: "cancelled" }],
    ["ERR_BILLING_FAILED", { outcome: "error" }],
    ["ERR_ALREADY_OWNED", SUCCESS],
  ])("maps %s to %j", async (code, expected) => {
    const billing = createBillingAdapter({
      purchaseProduct: createRejection(code),
      queryPurchases: createQuery(true, "purchased"),
    })
    expect(await billing.buyProduct()).toEqual(expected)
  })
})

describe("acknowledgement", () => {
  it("grants a purchase whose acknowledgement fails, and repeats it on the next query", async () => {
    const acknowledgePurchase = jest.fn(createRejection("ERR_BILLING_FAILED"))
    const billing = createBillingAdapter({
      purchaseProduct: async () => createPurchases("purchased"),
      queryPurchases: createQuery(true, "purchased"),
      acknowledgePurchase,
    })
    expect(await billing.buyProduct()).toEqual(SUCCESS)
    await billing.getCurrentEntitlement()
    expect(acknowledgePurchase.mock.calls).toEqual([["42"], ["42"]])
  })

  it.each(["pending", "unverified"])("skips a purchase with state %s", async (state) => {
    const acknowledgePurchase = jest.fn()
    await createBillingAdapter({
      queryPurchases: createQuery(true, state),
      acknowledgePurchase,
    }).getCurrentEntitlement()
    expect(acknowledgePurchase).not.toHaveBeenCalled()
  })
})

describe("playLicenseKey", () => {
  it("is passed to the native module", () => {
    const setLicenseKey = jest.fn()
    createBillingAdapter({ setLicenseKey }, "MIIBIjAN")
    expect(setLicenseKey).toHaveBeenCalledWith("MIIBIjAN")
  })

  it("is ignored when its setting is empty", () => {
    const setLicenseKey = jest.fn()
    createBillingAdapter({ setLicenseKey }, "")
    expect(setLicenseKey).not.toHaveBeenCalled()
  })
})

describe("restorePurchases", () => {
  it.each([
    ["an owned product", { queryPurchases: createQuery(false, "purchased") }, "success"],
    [
      "no purchase after an App Store sync",
      { syncPurchases: async () => {}, queryPurchases: createQuery(false) },
      "nothing_to_restore",
    ],
    ["no purchase from Play while online", { queryPurchases: createQuery(true) }, "nothing_to_restore"],
    ["no purchase from Play while offline", { queryPurchases: createQuery(false) }, "error"],
    ["a cancelled sign-in", { syncPurchases: createRejection("ERR_CANCELLED") }, "cancelled"],
  ])("reports %s", async (_description, nativeModule, expectedOutcome) => {
    expect((await createBillingAdapter(nativeModule).restorePurchases()).outcome).toBe(expectedOutcome)
  })
})
