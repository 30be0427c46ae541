import {createHash} from 'node:crypto';

/** Seeded choices, so that a failing run can be repeated. */
export function randomFrom(seed) {
  let count = 0;
  const share = () =>
    createHash('md5').update(`${seed}/${count++}`).digest().readUInt32BE() /
    2 ** 32;
  const below = limit => Math.floor(share() * limit);
  return {
    below,
    chance: odds => share() < odds,
    pick: items => items[below(items.length)],
  };
}

/** Options for fast-check. */
export const SEEDED = {seed: 20270106, numRuns: 300};
