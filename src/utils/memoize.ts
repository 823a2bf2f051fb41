/** Caches the result of `compute` per argument object, for as long as that object is reachable. */
export function memoizeByReference<Argument extends object, Result extends object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (!result) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}
