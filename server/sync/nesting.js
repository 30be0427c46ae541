/** The deepest that a push's JSON may nest. A retest of a detector needs under half of it. */
export const MAX_NESTING = 24;

const [QUOTE, BACKSLASH] = Buffer.from('"\\');
const STEPS = new Int8Array(256);
Buffer.from('[{').forEach(byte => (STEPS[byte] = 1));
Buffer.from(']}').forEach(byte => (STEPS[byte] = -1));

function findClosingQuote(bytes, opening) {
  const {length} = bytes;
  let at = opening + 1;
  while (at < length && bytes[at] !== QUOTE) {
    at += bytes[at] === BACKSLASH ? 2 : 1;
  }
  return at;
}

/** Looks at JSON's bytes, because parsing deep nesting is what takes the time and memory. */
export function nestsTooDeep(bytes) {
  let depth = 0;
  for (let at = 0; at < bytes.length && depth <= MAX_NESTING; at++) {
    if (bytes[at] === QUOTE) {
      at = findClosingQuote(bytes, at);
    } else {
      depth += STEPS[bytes[at]];
    }
  }
  return depth > MAX_NESTING;
}
