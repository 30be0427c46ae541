import {v4} from 'uuid';

const ID_BYTES = 16;

// Each call for random bytes goes to the system, so one serves many ids.
const pool = new Uint8Array(ID_BYTES * 256);
let used = pool.length;

function takeRandomBytes() {
  if (used === pool.length) {
    // Hermes has no Web Crypto; index.js installs the phone's random source.
    global.crypto.getRandomValues(pool);
    used = 0;
  }
  return pool.subarray(used, (used += ID_BYTES));
}

export const newId = () => v4({rng: takeRandomBytes});
