const MOST_KEPT = 5000;

/** Like lodash's `memoize`, but bounded, and quick enough to call for every cell. */
export function remember(compute) {
  const known = new Map();
  return key => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size === MOST_KEPT) {
        known.clear();
      }
      value = compute(key);
      known.set(key, value);
    }
    return value;
  };
}
