const NOTHING =
  /^(-+|–|—|\?+|n\/a|n\.a|na|nil|null|none|never|unknown|unk|tb[acd]|not yet|not (yet )?tested|never tested|untested|not (known|set|applicable|available)|no e-?mail|\(blank\))\.?$/i;

/** Stands for a formula that was saved without its result. */
export const UNCALCULATED = '#FORMULA';

/** Whether a cell is blank, or holds a word for nothing. */
export const isNothing = text => text === '' || NOTHING.test(text);

// A spreadsheet runs a cell that starts like a formula, and rewrites one that
// looks like a number or a date. A leading apostrophe keeps such a cell text.
const AT_RISK =
  /^([=+\-@#\t\r]|0\d+$|\d{12,}$|\d+([.,]\d+)?[eE][+-]?\d+$|\d+([-/.,:]\d+)+$)/;

function needsGuard(text) {
  const bare = text.replace(/^'+/, '');
  return AT_RISK.test(bare) || NOTHING.test(bare);
}

/** Text as an export writes it, so that a spreadsheet and our import both take it as it is. */
export const guardText = text => (needsGuard(text) ? `'${text}` : text);

/** Undoes `guardText`, and the ="00123" that other programs write for the same end. */
export const unguardText = text =>
  text.startsWith("'") && needsGuard(text)
    ? text.slice(1)
    : text.replace(/^="([^"]*)"$/, '$1');
