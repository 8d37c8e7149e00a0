const SYNCHRONOUS_METHOD = "getUri"

type Interceptor = (name: string, runOperation: () => Promise<unknown>) => Promise<unknown>

/** Passes each method call of `target` through `intercept`, and also those of the readers and writers that it opens. */
export function interceptOperations<Target extends object>(target: Target, intercept: Interceptor): Target {
  return new Proxy(target, {
    get(_, name: string) {
      const member = Reflect.get(target, name)
      if (typeof member !== "function") return member
      if (name === SYNCHRONOUS_METHOD) return member.bind(target)
      return async (...parameters: unknown[]) => {
        const result = await intercept(name, () => member.apply(target, parameters))
        return name.startsWith("open") ? interceptOperations(result as object, intercept) : result
      }
    },
  })
}
