import {PALETTE} from '../palette.js';

/** The colours of the report, in HTML and in the PDF. */
export const PRINT_COLORS = {
  ink: PALETTE.ink,
  muted: PALETTE.muted,
  rule: '#B9BEC4',
  shade: '#EEF0F2',
  accent: PALETTE.accent,
  pass: PALETTE.pass,
  fail: PALETTE.fail,
  caution: PALETTE.caution,
  cautionGround: PALETTE.cautionGround,
};
