/**
 * Keeps the latest result for each `key`, until `key` is garbage collected. Unlike `useMemo`, it
 * shares the result between components.
 */
export function memoizeLatest<Key extends object, Result, Argument = void>(
  compute: (key: Key, argument: Argument) => Result,
): (key: Key, argument: Argument) => Result {
  const calls = new WeakMap<Key, { argument: Argument; result: Result }>();
  return (key, argument) => {
    let call = calls.get(key);
    if (!call || call.argument !== argument) {
      call = { argument, result: compute(key, argument) };
      calls.set(key, call);
    }
    return call.result;
  };
}
