/** An object with `members`, whose every other method is `fallback`. */
export function createStub(members = {}, fallback = () => {}) {
  return new Proxy(members, {
    get: (target, name) =>
      name in target ||
      typeof name === 'symbol' ||
      /^(then|toJSON|_.*)$/.test(name)
        ? target[name]
        : fallback,
  });
}

/** A native module that has only constants. The legacy interop also exposes them as properties. */
export function createConstantsModule(constants, members) {
  return { ...constants, getConstants: () => constants, ...members };
}
