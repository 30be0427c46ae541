// A spreadsheet runs a cell that starts like a formula, and rewrites one that
// looks like a number or a date. A leading apostrophe keeps such a cell text.
const AT_RISK =
  /^'*([=+\-@\t\r]|0\d+$|\d{12,}$|\d+[eE][+-]?\d+$|\d+([-/.,:]\d+)+$)/;

export const guardText = text => (AT_RISK.test(text) ? `'${text}` : text);

/** Undoes `guardText`, and the ="00123" that other programs write for the same end. */
export const unguardText = text =>
  text.startsWith("'") && AT_RISK.test(text)
    ? text.slice(1)
    : text.replace(/^="([^"]*)"$/, '$1');
