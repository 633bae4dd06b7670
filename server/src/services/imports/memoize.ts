/** Caches the results of `compute`. A roster repeats a few names, dates and labels many times. */
export function memoize<Result>(compute: (text: string) => Result): (text: string) => Result {
  const cache = new Map<string, { result: Result }>();
  return (text) => {
    const entry = cache.get(text) ?? { result: compute(text) };
    cache.set(text, entry);
    return entry.result;
  };
}
