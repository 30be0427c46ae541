/** The deepest that a push's JSON may nest. A retest of a detector needs under half of it. */
export const MAX_NESTING = 24;

const [QUOTE, BACKSLASH] = Buffer.from('"\\');
const STEPS = new Int8Array(256);
Buffer.from('[{').forEach(byte => (STEPS[byte] = 1));
Buffer.from(']}').forEach(byte => (STEPS[byte] = -1));

/** Looks at JSON's bytes, because parsing deep nesting is what takes the time and memory. */
export function nestsTooDeep(bytes) {
  let depth = 0;
  let inString = false;
  for (let at = 0; at < bytes.length && depth <= MAX_NESTING; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      inString = !inString;
    } else if (!inString) {
      depth += STEPS[byte];
    } else if (byte === BACKSLASH) {
      at++;
    }
  }
  return depth > MAX_NESTING;
}
